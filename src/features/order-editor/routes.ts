import { OrderEditorScreen } from './screens/OrderEditorScreen';

export const orderEditorRoutes = { OrderEditor: OrderEditorScreen };
