export const contractsRoutes = {};
