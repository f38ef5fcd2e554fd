export const checklistsRoutes = {};
