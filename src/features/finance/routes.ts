import { PaymentsScreen } from './screens/PaymentsScreen';
import { PixKeyScreen } from './screens/PixKeyScreen';
import { ReceivablesScreen } from './screens/ReceivablesScreen';

export const financeRoutes = {
  Payments: PaymentsScreen,
  PixKey: PixKeyScreen,
  Receivables: ReceivablesScreen,
};
