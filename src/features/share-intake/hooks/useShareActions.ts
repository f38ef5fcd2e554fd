import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SharedContent } from '@/adapters/incomingShares';
import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import type { CaptureInput } from '@/features/ai-fill/capture';
import type { OrderEditorParams } from '@/features/order-editor/editorParams';
import { useStartOrder } from '@/features/orders/hooks/useStartOrder';
import { translateError } from '@/locales/translateError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStore } from '@/store/hooks';

import { addSharedContent, type FileFailure } from '../addSharedContent';

interface ShareActions {
  addToOrder: (orderId: string) => void;
  /** With `capture`, AI fills the new order from it. */
  createOrder: (capture?: CaptureInput) => void;
}

export function useShareActions(content: SharedContent): ShareActions {
  const { t } = useTranslation('shareIntake');
  const store = useStore();
  const navigation = useAppNavigation();
  const startOrder = useStartOrder();

  function showResult(failures: FileFailure[]): void {
    if (failures.length > 0) {
      const lines = failures.map(({ name, error }) => `${name}: ${translateError(error)}`);
      showToast({ tone: 'danger', message: lines.join('\n') });
      return;
    }
    const count = content.files.length;
    showToast({ message: count > 0 ? t('filesAdded', { count }) : t('textAdded') });
  }

  return {
    addToOrder(orderId) {
      navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
      addSharedContent(store, orderId, content).then(showResult, showErrorToast);
    },
    createOrder(sharedCapture) {
      const params: OrderEditorParams = { sharedFiles: content.files, sharedCapture };
      startOrder(params);
    },
  };
}
