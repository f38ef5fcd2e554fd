import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Money } from '@/components/common/Money';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import type { OrderEvent, OrderEventType } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { useFormatters } from '@/locales/FormatProvider';
import { useRecord, useRecordsBy } from '@/store/hooks';
import { TONES, type Tone } from '@/theme/tokens';

const COLLAPSED_EVENT_COUNT = 3;

const EVENT_STYLES: Record<OrderEventType, { icon: IconName; tone: Tone }> = {
  created: { icon: 'add', tone: 'neutral' },
  sent: { icon: 'paper-plane', tone: 'neutral' },
  approved: { icon: 'thumbs-up', tone: 'info' },
  rejected: { icon: 'thumbs-down', tone: 'danger' },
  started: { icon: 'play', tone: 'progress' },
  completed: { icon: 'checkmark', tone: 'success' },
  cancelled: { icon: 'ban', tone: 'danger' },
  reset_to_quote: { icon: 'arrow-undo', tone: 'warning' },
  rated: { icon: 'star', tone: 'warning' },
  signed: { icon: 'pencil', tone: 'neutral' },
  link_replaced: { icon: 'link', tone: 'neutral' },
  payment_recorded: { icon: 'cash', tone: 'success' },
  payment_voided: { icon: 'close', tone: 'danger' },
  payment_requested: { icon: 'qr-code', tone: 'neutral' },
  payment_reported: { icon: 'chatbubble', tone: 'info' },
};

function EventRow({ event, isLast }: { event: OrderEvent; isLast: boolean }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatters();
  const member = useRecord('members', event.actorMemberId);
  const actor =
    event.actorType === 'member' ? member?.name : t(`history.actors.${event.actorType}`);
  const { icon, tone } = EVENT_STYLES[event.type];

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <TintedView tone={tone} className="h-7 w-7 items-center justify-center rounded-full">
          <Icon name={icon} size={14} color={TONES[tone].text} />
        </TintedView>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={twMerge('flex-1 gap-0.5 pt-1', !isLast && 'pb-4')}>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary" weight="medium" className="shrink">
            {t(`history.events.${event.type}`, { rating: event.rating })}
          </Text>
          {event.amountCents !== null && <Money variant="secondary" cents={event.amountCents} />}
        </View>
        <Text variant="caption" weight="regular" color="text-muted">
          {joinDetails([formatDate(event.createdAt, 'PP, p'), actor])}
        </Text>
        {event.comment ? <Text variant="secondary">“{event.comment}”</Text> : null}
      </View>
    </View>
  );
}

/** The order's events, newest first. */
export function HistorySection({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('orders');
  const [isExpanded, setIsExpanded] = useState(false);
  const events = useRecordsBy('orderEvents', 'orderId', orderId);
  const visibleEvents = events.slice(isExpanded ? 0 : -COLLAPSED_EVENT_COUNT).reverse();
  if (events.length === 0) return null;

  return (
    <Section title={t('history.title')}>
      <Card>
        {visibleEvents.map((event, index) => (
          <EventRow key={event.id} event={event} isLast={index === visibleEvents.length - 1} />
        ))}
        {visibleEvents.length < events.length && (
          <Button
            label={t('history.showAll')}
            variant="ghost"
            size="small"
            className="-mb-2 mt-2"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
