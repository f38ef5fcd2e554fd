export const stagesRoutes = {};
