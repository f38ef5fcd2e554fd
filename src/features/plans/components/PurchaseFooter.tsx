import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer, Subscription } from '@/adapters/billing';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentMember, useWorkspace } from '@/store/hooks';
import { useIsOnline, useSession } from '@/sync/hooks';

import { useBilling, usePrices } from '../hooks/useBilling';
import { findPrice, getPlanChange } from '../offers';

// The footer is fixed, so larger text would leave no room for the plans.
const MAX_CAPTION_SCALE = 1.3;

interface PurchaseFooterProps {
  offer: Offer;
  subscription: Subscription | null;
  isPurchasing: boolean;
  onPurchase: () => void;
}

/** The purchase button with its price, or the reason why this phone cannot buy now. */
export function PurchaseFooter({
  offer,
  subscription,
  isPurchasing,
  onPurchase,
}: PurchaseFooterProps): ReactNode {
  const { t } = useTranslation('plans');
  const { store } = useBilling();
  const prices = usePrices();
  const isOnline = useIsOnline();
  const isSignedIn = useSession()?.status === 'active';
  const isOwner = useCurrentMember().role === 'owner';
  const change = getPlanChange(useWorkspace(), offer);
  const price = findPrice(prices.data ?? [], offer);

  if (!isOwner) return <Banner tone="info" icon="person" title={t('blocked.technician')} />;
  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" title={t('blocked.offline')} />;
  if (subscription && subscription.store !== store) {
    return <Banner tone="info" icon="storefront" title={t(`blocked.${subscription.store}`)} />;
  }
  // A new purchase would run beside the unpaid one once that is paid.
  if (subscription?.status === 'pending' || subscription?.status === 'suspended') {
    return <Banner tone="neutral" icon="card" title={t('blocked.unpaid')} />;
  }
  if (change === 'none') {
    return <Banner tone="success" icon="checkmark-circle" title={t('blocked.current')} />;
  }
  if (!price && prices.isFetching)
    return <Button size="large" label={t('loadingPrices')} loading />;
  if (!price) {
    const error = prices.error ?? { code: 'store_unavailable' };
    return <ErrorBanner error={error} onRetry={prices.refetch} />;
  }

  const values = {
    plan: t(`names.${offer.plan}`),
    period: t(`periods.${offer.period}.name`).toLowerCase(),
    price: price.displayPrice + t(`periods.${offer.period}.suffix`),
  };
  return (
    <>
      <Button
        size="large"
        label={isSignedIn ? t(`change.${change}.action`, values) : t('signInToSubscribe')}
        loading={isPurchasing}
        onPress={onPurchase}
      />
      <Text
        variant="caption"
        color="text-muted"
        maxScale={MAX_CAPTION_SCALE}
        className="text-center"
      >
        {t(`change.${change}.terms`, values)}
      </Text>
    </>
  );
}
