import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PROGRESS_STATUSES } from '@/domain/orderStatus';
import type { OrderStatus } from '@/domain/records';
import { useTheme } from '@/theme/ThemeProvider';

const LAST_INDEX = PROGRESS_STATUSES.length - 1;

function StepMarker({ isDone, isCurrent }: { isDone: boolean; isCurrent: boolean }): ReactNode {
  return (
    <View
      className={twMerge(
        'h-6 w-6 items-center justify-center rounded-full border-2 border-neutral-fill bg-background',
        isCurrent && 'border-inverse',
        isDone && 'border-inverse bg-inverse',
      )}
    >
      {isDone && <Icon name="checkmark" size={15} color="on-inverse" />}
      {isCurrent && !isDone && <View className="h-3 w-3 rounded-full bg-primary" />}
    </View>
  );
}

function Connector({
  isVisible,
  isReached,
}: {
  isVisible: boolean;
  isReached: boolean;
}): ReactNode {
  return (
    <View
      className={twMerge(
        'h-0.5 flex-1',
        isReached ? 'bg-inverse' : 'bg-border',
        !isVisible && 'opacity-0',
      )}
    />
  );
}

/** The four statuses in a line, or in a column when the text is large. */
export function StatusStepper({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const { isLargeText } = useTheme();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);

  return (
    <View
      accessible
      role="img"
      aria-label={t('stepper', {
        step: currentIndex + 1,
        stepCount: PROGRESS_STATUSES.length,
        status: t(`common:status.${status}`),
      })}
      className={isLargeText ? 'gap-2 p-4' : 'flex-row px-1 py-3.5'}
    >
      {PROGRESS_STATUSES.map((stepStatus, index) => {
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex || status === 'completed';
        const marker = <StepMarker isDone={isDone} isCurrent={isCurrent} />;
        return (
          <View
            key={stepStatus}
            className={isLargeText ? 'flex-row items-center gap-3' : 'flex-1 gap-1.5'}
          >
            {isLargeText ? (
              marker
            ) : (
              <View className="flex-row items-center">
                <Connector isVisible={index > 0} isReached={index <= currentIndex} />
                {marker}
                <Connector isVisible={index < LAST_INDEX} isReached={index < currentIndex} />
              </View>
            )}
            <Text
              variant="caption"
              weight={isCurrent ? 'semibold' : 'medium'}
              color={isCurrent ? 'text' : 'text-muted'}
              maxScale={isLargeText ? undefined : 1}
              className="text-center"
            >
              {t(`common:status.${stepStatus}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
