import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { getMinimumPlan } from '@/domain/plans';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature } from '@/store/hooks';

/** Financial's entry to the finance query. Its microphone opens it already recording. */
export function QuestionLauncher(): ReactNode {
  const { t } = useTranslation(['reports', 'plans']);
  const navigation = useAppNavigation();
  const isAvailable = useFeature('finance_query');

  return (
    <TintedView tone="ai" className="flex-row items-center rounded-2xl pr-1.5">
      <Touchable
        className="min-h-[60px] flex-1 flex-row items-center gap-2.5 py-2 pl-4 pr-2"
        onPress={() => navigation.navigate('FinanceQuery')}
      >
        <Icon name="sparkles" color="ai" />
        <Text variant="secondary" weight="semibold" color="ai" className="flex-1">
          {t('question.launcher')}
        </Text>
        {!isAvailable && (
          <Badge icon="lock-closed" label={t(`plans:names.${getMinimumPlan('finance_query')}`)} />
        )}
      </Touchable>
      {isAvailable && (
        <IconButton
          icon="mic"
          label={t('question.speak')}
          variant="ai"
          onPress={() => navigation.navigate('FinanceQuery', { startRecording: true })}
        />
      )}
    </TintedView>
  );
}
