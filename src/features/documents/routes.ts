import { OrderPreviewScreen } from './screens/OrderPreviewScreen';
import { ReceiptPreviewScreen } from './screens/ReceiptPreviewScreen';
import { SignatureScreen } from './screens/SignatureScreen';

export const documentsRoutes = {
  OrderPreview: OrderPreviewScreen,
  ReceiptPreview: ReceiptPreviewScreen,
  // A stroke from left to right would start iOS's back gesture.
  Signature: { screen: SignatureScreen, options: { gestureEnabled: false } },
};
