import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecordsBy } from '@/store/hooks';

import { CHECKLIST_STATE_STYLES } from './checklistStateStyles';

/** The checklist of a saved order, read-only. Renders nothing for an order with none. */
export function OrderChecklistSection({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('checklists');
  const entries = useRecordsBy('checklistEntries', 'orderId', orderId);
  const failedCount = entries.filter((entry) => entry.state === 'fail').length;
  if (entries.length === 0) return null;

  return (
    <Section
      title={t('title')}
      trailing={
        failedCount > 0 && (
          <Text variant="caption" weight="semibold" color="danger">
            {t('failedCount', { count: failedCount })}
          </Text>
        )
      }
    >
      <ListCard>
        {entries.map(({ id, item, state, note }) => (
          <Row key={id} className="px-4 py-2.5">
            <View className="shrink">
              <Text variant="secondary" weight="medium">
                {item}
              </Text>
              {note ? (
                <Text variant="secondary" color="text-muted">
                  {note}
                </Text>
              ) : null}
            </View>
            <View className="items-start">
              {state ? (
                <Badge label={t(`state.${state}`)} {...CHECKLIST_STATE_STYLES[state]} />
              ) : (
                <Text variant="caption" color="text-muted" className="py-1">
                  {t('state.unanswered')}
                </Text>
              )}
            </View>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
