import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { getAdjacentStep, SETUP_STEPS, type SetupStep } from '../../setupSteps';

interface StepFrameProps {
  step: SetupStep;
  /** True in the first setup, which visits every step. Afterwards each is edited alone. */
  isGuided: boolean;
  isSaving: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function StepFrame({
  step,
  isGuided,
  isSaving,
  onSubmit,
  children,
}: StepFrameProps): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const position = SETUP_STEPS.indexOf(step) + 1;
  const progress = t('setup.progress', { position, total: SETUP_STEPS.length });
  const action = isGuided && getAdjacentStep(step, 1) ? 'continue' : 'save';

  return (
    <ScrollScreen
      key={step}
      header={<StackHeader title={t('title')} subtitle={isGuided ? progress : undefined} />}
      footer={
        <Button
          label={t(`common:actions.${action}`)}
          size="large"
          loading={isSaving}
          onPress={() => onSubmit()}
        />
      }
    >
      {isGuided && (
        <ProgressBar label={progress} value={position} max={SETUP_STEPS.length} color="inverse" />
      )}
      <View className="gap-1 py-2">
        <Text role="heading" variant="title">
          {t(`setup.${step}.title`)}
        </Text>
        <Text color="text-muted">{t(`setup.${step}.message`)}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}
