import { OrderDetailScreen } from './screens/OrderDetailScreen';

export const ordersRoutes = { OrderDetail: OrderDetailScreen };
