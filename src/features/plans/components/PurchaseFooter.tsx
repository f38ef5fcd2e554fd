import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer, Subscription } from '@/adapters/billing';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { translateError } from '@/locales/translateError';
import { useIsOwner, useWorkspace } from '@/store/hooks';
import { useIsOnline, useIsSignedIn } from '@/sync/hooks';

import { useBilling, usePrices } from '../hooks/useBilling';
import { useOpenManagementPage } from '../hooks/usePlanActions';
import { findPrice, getPlanChange } from '../offers';
import { FooterNotice, MAX_FOOTER_TEXT_SCALE } from './FooterNotice';

interface PurchaseButtonProps {
  offer: Offer;
  isPurchasing: boolean;
  onPurchase: () => void;
}

/** The purchase button, or the reason why this phone cannot buy now. */
export function PurchaseFooter({
  subscription,
  ...buttonProps
}: PurchaseButtonProps & { subscription: Subscription | null }): ReactNode {
  const { t } = useTranslation('plans');
  const { store } = useBilling();
  const isOnline = useIsOnline();
  const isOwner = useIsOwner();
  const openManagementPage = useOpenManagementPage();

  if (!isOwner) return <FooterNotice tone="info" icon="person" message={t('blocked.technician')} />;
  if (!isOnline) {
    return <FooterNotice tone="warning" icon="cloud-offline" message={t('blocked.offline')} />;
  }
  if (subscription && subscription.store !== store) {
    return <FooterNotice tone="info" icon="card" message={t(`blocked.${subscription.store}`)} />;
  }
  // A new purchase could run beside the unpaid one once that is paid.
  if (subscription && subscription.status !== 'active') {
    const label = t('payment.openStore', { store: t(`stores.${store}`) });
    return <Button size="large" label={label} onPress={() => openManagementPage(store)} />;
  }
  return <PurchaseButton {...buttonProps} />;
}

function PurchaseButton({ offer, isPurchasing, onPurchase }: PurchaseButtonProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const prices = usePrices();
  const isSignedIn = useIsSignedIn();
  const change = getPlanChange(useWorkspace(), offer);
  const price = findPrice(prices.data ?? [], offer);

  if (change === 'none') {
    return <FooterNotice tone="success" icon="checkmark-circle" message={t('blocked.current')} />;
  }
  if (!price && prices.isFetching) {
    return <Button size="large" label={t('loadingPrices')} loading />;
  }
  if (!price) {
    const message = prices.error ? translateError(prices.error) : t('errors.store_unavailable');
    return (
      <>
        <FooterNotice tone="danger" icon="alert-circle" message={message} />
        <Button label={t('common:actions.retry')} onPress={() => prices.refetch()} />
      </>
    );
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
        maxScale={MAX_FOOTER_TEXT_SCALE}
        className="text-center"
      >
        {t(`change.${change}.terms`, values)}
      </Text>
    </>
  );
}
