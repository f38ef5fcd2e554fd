import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function SpeechExamples({ examples }: { examples: string[] }): ReactNode {
  const { t } = useTranslation('aiFill');

  return (
    <View className="gap-1.5">
      <SectionHeader title={t('recording.examples')} />
      {examples.map((example) => (
        <Text key={example} className="px-1">
          “{example}”
        </Text>
      ))}
    </View>
  );
}
