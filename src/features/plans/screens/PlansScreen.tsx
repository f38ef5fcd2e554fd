import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PAID_PLANS, type Offer } from '@/adapters/billing';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import type { Plan } from '@/domain/records';
import { translateError } from '@/locales/translateError';
import { useIsOwner, useMonthlyUsage, useWorkspace } from '@/store/hooks';

import { CurrentPlanCard } from '../components/CurrentPlanCard';
import { FooterNotice } from '../components/FooterNotice';
import { OfferPicker } from '../components/OfferPicker';
import { PaymentNotice } from '../components/PaymentNotice';
import { PlanFeatures } from '../components/PlanFeatures';
import { PlansIntroduction } from '../components/PlansIntroduction';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { PurchaseResult } from '../components/PurchaseResult';
import { SubscriptionSection } from '../components/SubscriptionSection';
import { usePrices, useSubscription } from '../hooks/useBilling';
import { usePurchase } from '../hooks/usePlanActions';
import { getPlanChange, suggestUpgrade } from '../offers';

type PlansScreenProps = StaticScreenProps<{ plan?: Plan } | undefined>;

function useInitialOffer(requestedPlan: Plan | undefined): Offer {
  const workspace = useWorkspace();
  const suggestedPlan = suggestUpgrade(workspace.plan, useMonthlyUsage().orderCount);

  return {
    plan: PAID_PLANS.find((plan) => plan === requestedPlan) ?? suggestedPlan ?? 'business',
    period: workspace.billingPeriod,
  };
}

export function PlansScreen({ route }: PlansScreenProps): ReactNode {
  const { t } = useTranslation('plans');
  const workspace = useWorkspace();
  const isOwner = useIsOwner();
  const subscription = useSubscription();
  const prices = usePrices();
  const purchase = usePurchase();
  const [offer, setOffer] = useState(useInitialOffer(route.params?.plan));

  if (purchase.isSuccess && purchase.data !== 'cancelled') {
    // A pending or unconfirmed purchase may be granted while its result is on screen.
    const isGranted = getPlanChange(workspace, purchase.variables) === 'none';
    const outcome = isGranted ? 'active' : purchase.data;
    return <PurchaseResult plan={purchase.variables.plan} outcome={outcome} />;
  }

  function selectOffer(selectedOffer: Offer): void {
    if (purchase.isPending) return;
    purchase.reset();
    setOffer(selectedOffer);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} />}
      footer={
        <>
          {purchase.isError && (
            <FooterNotice
              tone="danger"
              icon="alert-circle"
              message={translateError(purchase.error)}
            />
          )}
          <PurchaseFooter
            offer={offer}
            subscription={subscription}
            isPurchasing={purchase.isPending}
            onPurchase={() => purchase.mutate(offer)}
          />
        </>
      }
    >
      {subscription && <PaymentNotice {...subscription} />}
      {workspace.plan === 'free' && !subscription ? (
        <PlansIntroduction />
      ) : (
        <CurrentPlanCard subscription={subscription} />
      )}
      <OfferPicker prices={prices.data ?? []} value={offer} onChange={selectOffer} />
      <PlanFeatures plan={offer.plan} />
      {isOwner && <SubscriptionSection subscription={subscription} />}
    </ScrollScreen>
  );
}
