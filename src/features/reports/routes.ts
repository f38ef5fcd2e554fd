import { ExportScreen } from './screens/ExportScreen';
import { FinanceQueryScreen } from './screens/FinanceQueryScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportsRoutes = {
  Export: ExportScreen,
  FinanceQuery: FinanceQueryScreen,
  Reports: ReportsScreen,
};
