export const customersRoutes = {};
