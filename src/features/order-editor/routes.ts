export const orderEditorRoutes = {};
