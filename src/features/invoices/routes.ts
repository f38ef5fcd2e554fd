import { InvoiceSetupScreen } from './screens/InvoiceSetupScreen';
import { IssueInvoiceScreen } from './screens/IssueInvoiceScreen';

export const invoicesRoutes = {
  InvoiceSetup: InvoiceSetupScreen,
  IssueInvoice: IssueInvoiceScreen,
};
