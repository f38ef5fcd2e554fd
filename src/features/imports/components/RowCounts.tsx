import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';

import type { ImportReport } from '../importApi';

const COUNT_COLORS = [
  ['createdCount', 'success'],
  ['updatedCount', 'info'],
  ['unchangedCount', 'text'],
  ['errorCount', 'danger'],
] as const;

export function RowCounts({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation('imports');
  const { locale } = useFormatters();

  return (
    <Card className="flex-row flex-wrap gap-x-3 gap-y-2">
      {COUNT_COLORS.filter(([name]) => report[name] > 0).map(([name, color]) => (
        <View key={name} accessible className="grow items-center">
          <Text variant="title" color={color}>
            {report[name].toLocaleString(locale)}
          </Text>
          <Text variant="caption" color="text-muted">
            {t(`counts.${name}`, { count: report[name] })}
          </Text>
        </View>
      ))}
    </Card>
  );
}
