import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Order } from '@/domain/records';

import { useNextStepAction } from '../hooks/useNextStepAction';
import { formatOrderNumber } from '../orderLabels';

interface NextStepButtonProps {
  order: Order;
  /** A list row's small button, in place of a screen's main action. */
  compact?: boolean;
}

export function NextStepButton({ order, compact = false }: NextStepButtonProps): ReactNode {
  const { t } = useTranslation('orders');
  const action = useNextStepAction(order);
  if (!action) return null;

  const { step, ...buttonProps } = action;
  const label = t(`nextStep.${step}.label`);

  return (
    <Button
      {...buttonProps}
      label={compact ? t(`nextStep.${step}.shortLabel`) : label}
      aria-label={
        compact ? `${t(`nextStep.${step}.shortLabel`)}: ${formatOrderNumber(order)}` : label
      }
      variant={compact ? 'tonal' : 'primary'}
      size={compact ? 'small' : 'large'}
      // It is disabled only for the length of a double tap, so dimming it would flicker.
      className="opacity-100"
    />
  );
}
