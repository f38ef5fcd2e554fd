import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import type { SharedContent } from '@/adapters/incomingShares';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useSheetState } from '@/components/ui/useSheetState';
import { useHasWorkspace } from '@/store/hooks';

import { OrderPicker } from './OrderPicker';
import { SharedContentSummary } from './SharedContentSummary';
import { useShareActions } from '../hooks/useShareActions';
import { findSharedCapture } from '../sharedCapture';

const EMPTY_CONTENT: SharedContent = { files: [], text: '' };

/** Asks which order receives what another app shared. Mounted once, at the root. */
export function ShareIntakeSheet(): ReactNode {
  const { t } = useTranslation('shareIntake');
  const { incomingShares } = useAdapters();
  // A share that arrives before onboarding waits for its end.
  const hasWorkspace = useHasWorkspace();
  const sheet = useSheetState<SharedContent>();
  const content = sheet.value ?? EMPTY_CONTENT;
  const capture = findSharedCapture(content);
  const { addToOrder, createOrder } = useShareActions(content);

  const openSheet = useEffectEvent(sheet.open);
  const showFailure = useEffectEvent(() => showToast({ tone: 'danger', message: t('unreadable') }));
  useEffect(() => incomingShares.subscribe(openSheet, showFailure), [incomingShares]);

  /** The rows stay pressable while the sheet slides out, so a second tap is ignored. */
  function runAction(action: () => void): void {
    if (!sheet.visible) return;
    sheet.close();
    action();
  }

  return (
    <Sheet
      fullHeight
      visible={sheet.visible && hasWorkspace}
      title={t('title')}
      onClose={sheet.close}
    >
      <SharedContentSummary {...content} />
      <ListCard>
        {capture && (
          <ListRow
            icon="sparkles"
            tone="ai"
            title={t('fill.title')}
            subtitle={t(`fill.${capture.type}`)}
            onPress={() => runAction(() => createOrder(capture))}
          />
        )}
        {content.files.length > 0 && (
          <ListRow
            icon="add"
            tone="primary"
            title={t('newOrder')}
            onPress={() => runAction(createOrder)}
          />
        )}
      </ListCard>
      <OrderPicker onPick={(orderId) => runAction(() => addToOrder(orderId))} />
    </Sheet>
  );
}
