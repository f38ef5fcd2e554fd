import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { GuestNotice } from '@/features/ai-fill/components/GuestNotice';
import { useWorkspace } from '@/store/hooks';

import { useJobExample } from '../hooks/useSpeechExamples';

const WAVEFORM_BAR_HEIGHTS = [8, 18, 28, 14, 22, 10];

/** What an empty order shows: how to fill it, with a sentence to try. */
export function Invitation(): ReactNode {
  const { t } = useTranslation('aiFill');
  const { lineOfWork } = useWorkspace();
  const example = useJobExample();

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('invitation.title')}
        </Text>
        <Text variant="secondary" color="text-muted">
          {t(`invitation.message.${lineOfWork}`)}
        </Text>
      </View>
      <TintedView tone="ai" className="rounded-2xl rounded-bl p-3.5">
        <Row>
          <View aria-hidden className="flex-row items-center gap-0.5">
            {WAVEFORM_BAR_HEIGHTS.map((height) => (
              <View key={height} className="w-[3px] rounded-full bg-ai" style={{ height }} />
            ))}
          </View>
          <Text weight="medium" color="ai" className="shrink grow">
            “{example}”
          </Text>
        </Row>
      </TintedView>
      <GuestNotice />
    </Card>
  );
}
