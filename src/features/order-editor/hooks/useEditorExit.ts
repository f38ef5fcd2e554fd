import { usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmDiscard } from '@/components/common/useDiscardConfirmation';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { hideToast, showToast } from '@/components/ui/Toast';
import { calculateRefund } from '@/domain/balance';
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
import { listRevisionEffects } from '../revisionEffects';

/** Returns what the user must accept before a changed quote is saved. */
function listQuoteWarnings(
  editor: Editor,
  { formatMoney }: Formatters,
): { title: string; message: string }[] {
  const { draft } = editor;
  const { orderId, initialDraft } = editor.state.getState();
  const order = editor.store.records.get('orders', orderId);
  if (!order || !isQuoteChanged(initialDraft, draft)) return [];

  const totalCents = calculateTotal(draft.items, draft.discountCents);
  const invoices = editor.store.records.listBy('invoices', 'orderId', orderId);
  const amounts = {
    paid: formatMoney(order.paidCents ?? 0),
    refund: formatMoney(calculateRefund({ ...order, totalCents })),
  };
  return listRevisionEffects(order, totalCents, invoices).map((effect) => ({
    title: t(`editor:confirm.${effect}.title`),
    message: t(`editor:confirm.${effect}.message`, amounts),
  }));
}

async function confirmSave(editor: Editor, formatters: Formatters): Promise<boolean> {
  const name = findAmbiguousName(editor.draft);
  if (name !== null) {
    showToast({ tone: 'warning', message: t('editor:ambiguous.beforeSave', { name }) });
    return false;
  }

  const state = editor.state.getState();
  const isBlankOrder = state.isNewOrder && isBlankDraft(editor.draft) && !hasUnsavedWork(state);
  const warnings = isBlankOrder
    ? [{ title: t('editor:confirm.blank.title'), message: t('editor:confirm.blank.message') }]
    : listQuoteWarnings(editor, formatters);
  if (!warnings[0]) return true;

  const isConfirmed = await confirmAction({
    title: warnings[0].title,
    message: warnings.map(({ message }) => message).join('\n\n'),
    confirmLabel: t('editor:confirm.saveAnyway'),
    cancelLabel: t('discard.keepEditing'),
  });
  if (!isConfirmed) return false;

  // The customer can approve on the link while the dialog is open.
  const hasNewWarning = listQuoteWarnings(editor, formatters).length > warnings.length;
  return hasNewWarning ? confirmSave(editor, formatters) : true;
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
    // A toast's Undo cannot change the order once it is saved.
    hideToast();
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
