import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAID_PLANS, type Offer, type Price } from '@/adapters/billing';
import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { BillingPeriod } from '@/domain/records';
import { useWorkspace } from '@/store/hooks';

import { countFreeMonths, findPrice, getPlanChange } from '../offers';
import { PlanOption } from './PlanOption';

interface OfferPickerProps {
  prices: readonly Price[];
  value: Offer;
  onChange: (offer: Offer) => void;
}

export function OfferPicker({ prices, value, onChange }: OfferPickerProps): ReactNode {
  const { t } = useTranslation('plans');
  const workspace = useWorkspace();
  const count = countFreeMonths(prices, value.plan);

  return (
    <Section
      title={t('choose')}
      trailing={count > 0 && <Badge tone="success" label={t('freeMonths', { count })} />}
    >
      <SegmentedControl<BillingPeriod>
        label={t('periods.label')}
        options={[
          { value: 'month', label: t('periods.month.name') },
          { value: 'year', label: t('periods.year.name') },
        ]}
        value={value.period}
        onChange={(period) => onChange({ ...value, period })}
      />
      <View role="radiogroup" aria-label={t('choose')} className="gap-2">
        {PAID_PLANS.map((plan) => ({ ...value, plan })).map((offer) => (
          <PlanOption
            key={offer.plan}
            plan={offer.plan}
            price={findPrice(prices, offer)}
            isCurrent={getPlanChange(workspace, offer) === 'none'}
            isSelected={offer.plan === value.plan}
            onSelect={() => onChange(offer)}
          />
        ))}
      </View>
    </Section>
  );
}
