export const attachmentsRoutes = {};
