export const integrationsRoutes = {};
