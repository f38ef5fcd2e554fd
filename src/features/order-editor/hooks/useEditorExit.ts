import { usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmDiscard } from '@/components/common/useDiscardConfirmation';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { calculateRefund } from '@/domain/balance';
import { isResetByPriceEdit } from '@/domain/orderStatus';
import { calculateTotal } from '@/domain/totals';
import { useFormatters } from '@/locales/FormatProvider';
import type { Formatters } from '@/locales/formatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useWorkspace } from '@/store/hooks';

import { useLastSavedOrderId } from './useLastSavedOrderId';
import type { Editor } from '../Editor';
import { hasUnsavedWork } from '../draft/editorState';
import { findAmbiguousName, isBlankDraft } from '../draft/orderDraft';
import { isQuoteChanged } from '../draft/saveMutation';

type Confirmation = Parameters<typeof confirmAction>[0];

function listSaveConfirmations(editor: Editor, { formatMoney }: Formatters): Confirmation[] {
  const { draft } = editor;
  const state = editor.state.getState();
  const order = editor.store.records.get('orders', state.orderId);
  if (!order && isBlankDraft(draft) && !hasUnsavedWork(state)) {
    return [
      {
        title: t('editor:confirm.blank.title'),
        message: t('editor:confirm.blank.message'),
        confirmLabel: t('editor:confirm.saveAnyway'),
      },
    ];
  }
  if (!order || !isQuoteChanged(state.initialDraft, draft)) return [];

  const confirmations: Confirmation[] = [];
  if (isResetByPriceEdit(order.status)) {
    confirmations.push({
      title: t('editor:confirm.reset.title'),
      message: t('editor:confirm.reset.message'),
      confirmLabel: t('editor:confirm.reset.action'),
    });
  }
  const totalCents = calculateTotal(draft.items, draft.discountCents);
  const refundCents = calculateRefund({ ...order, totalCents });
  if (refundCents > 0) {
    confirmations.push({
      title: t('editor:confirm.refund.title'),
      message: t('editor:confirm.refund.message', {
        paid: formatMoney(order.paidCents ?? 0),
        refund: formatMoney(refundCents),
      }),
      confirmLabel: t('editor:confirm.saveAnyway'),
    });
  }
  return confirmations;
}

async function confirmSave(editor: Editor, formatters: Formatters): Promise<boolean> {
  const name = findAmbiguousName(editor.draft);
  if (name !== null) {
    showToast({ tone: 'warning', message: t('editor:ambiguous.beforeSave', { name }) });
    return false;
  }
  for (const confirmation of listSaveConfirmations(editor, formatters)) {
    if (!(await confirmAction({ ...confirmation, cancelLabel: t('discard.keepEditing') })))
      return false;
  }
  return true;
}

interface EditorExit {
  isSaving: boolean;
  saveOrder: () => Promise<void>;
}

/** The ways out of the editor: Save leads to Order detail, and leaving with changes asks first. */
export function useEditorExit(editor: Editor): EditorExit {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { lineOfWork } = useWorkspace();
  const hasWork = useStore(editor.state, hasUnsavedWork);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  // A second tap can arrive before `status` has rendered.
  const isSaveStartedRef = useRef(false);

  usePreventRemove(hasWork && status !== 'saved', async ({ data }) => {
    if (isSaveStartedRef.current || !(await confirmDiscard())) return;
    await editor.endSession().catch(showErrorToast);
    navigation.dispatch(data.action);
  });

  useEffect(
    () => () => {
      const isUnused = !isSaveStartedRef.current && !hasUnsavedWork(editor.state.getState());
      if (isUnused) editor.endSession().catch(showErrorToast);
    },
    [editor],
  );

  useEffect(() => {
    if (status !== 'saved') return;
    const { orderId, isNewOrder } = editor.state.getState();
    useLastSavedOrderId.setState(orderId);
    if (isNewOrder) navigation.replace('OrderDetail', { orderId });
    else navigation.popTo('OrderDetail', { orderId });
  }, [editor, navigation, status]);

  async function saveOrder(): Promise<void> {
    if (isSaveStartedRef.current) return;
    isSaveStartedRef.current = true;
    try {
      if (await confirmSave(editor, formatters)) {
        setStatus('saving');
        await editor.saveOrder(lineOfWork);
        return setStatus('saved');
      }
    } catch (error) {
      showErrorToast(error);
      setStatus('editing');
    }
    isSaveStartedRef.current = false;
  }

  return { isSaving: status !== 'editing', saveOrder };
}
