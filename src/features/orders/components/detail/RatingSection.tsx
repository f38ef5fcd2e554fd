import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingSection({ order: { rating, ratingComment } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  if (rating === null) return null;

  return (
    <Section title={t('rating.title')}>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center gap-1">
          {STAR_VALUES.map((value) => (
            <Icon
              key={value}
              name={value <= rating ? 'star' : 'star-outline'}
              color={value <= rating ? 'primary' : 'border-strong'}
              size={22}
            />
          ))}
          <Text weight="semibold" className="pl-2">
            {t('rating.value', { rating })}
          </Text>
        </View>
        {ratingComment ? <Text selectable>“{ratingComment}”</Text> : null}
      </Card>
    </Section>
  );
}
