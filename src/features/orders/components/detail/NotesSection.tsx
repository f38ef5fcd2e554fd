import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';

const NOTE_FIELDS = [
  { field: 'customerNotes', icon: 'eye-outline' },
  { field: 'internalNotes', icon: 'lock-closed-outline' },
] as const;

export function NotesSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const filledFields = NOTE_FIELDS.filter(({ field }) => order[field]);
  if (filledFields.length === 0) return null;

  return (
    <Section title={t('notes.title')}>
      <ListCard>
        {filledFields.map(({ field, icon }) => (
          <View key={field} className="gap-1 px-4 py-3">
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={14} />
              <Text variant="caption" color="text-muted" className="shrink">
                {t(`notes.${field}`)}
              </Text>
            </View>
            <Text selectable>{order[field]}</Text>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
