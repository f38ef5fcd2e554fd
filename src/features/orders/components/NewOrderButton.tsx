import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/ui/FloatingButton';

import { useStartOrder } from '../hooks/useStartOrder';

interface NewOrderButtonProps {
  customerId?: string;
  /** `isCollapsed` of `useCollapseOnScroll`. */
  collapsed?: boolean;
}

/** The floating New order button. A long press opens the editor already recording. */
export function NewOrderButton({ customerId, collapsed }: NewOrderButtonProps): ReactNode {
  const { t } = useTranslation('orders');
  const startOrder = useStartOrder();

  return (
    <FloatingButton
      icon="add"
      label={t('newOrder.label')}
      accessibilityHint={t('newOrder.hint')}
      collapsed={collapsed}
      onPress={() => startOrder({ customerId })}
      onLongPress={() => startOrder({ customerId, startRecording: true })}
    />
  );
}
