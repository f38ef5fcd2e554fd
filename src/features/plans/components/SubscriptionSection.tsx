import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { Subscription } from '@/adapters/billing';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/store/preferences';

import { useBilling } from '../hooks/useBilling';
import { useOpenManagementPage, useRestore } from '../hooks/usePlanActions';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** What the stores require beside an offer: cancelling, restoring, the renewal terms and links. */
export function SubscriptionSection({
  subscription,
}: {
  subscription: Subscription | null;
}): ReactNode {
  const { t } = useTranslation('plans');
  const { apiUrl, externalApps } = useAdapters();
  const locale = useLocale();
  const billing = useBilling();
  const restore = useRestore();
  const openManagementPage = useOpenManagementPage();
  const { store } = subscription ?? billing;

  function openLegalPage(page: string): void {
    externalApps.openWebPage(`${apiUrl}/legal/${page}?locale=${locale}`).catch(showErrorToast);
  }

  return (
    <View className="gap-2 pt-2">
      {subscription && (
        <Button
          variant="outline"
          icon="open-outline"
          label={t('manage')}
          onPress={() => openManagementPage(store)}
        />
      )}
      <Button
        variant="outline"
        icon="refresh"
        label={t('restore.action')}
        loading={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <Text variant="caption" weight="regular" color="text-muted" className="px-1 pt-2 text-center">
        {t('legal.disclosure', { store: t(`stores.${store}`) })}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            variant="ghost"
            size="small"
            label={t(`legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </View>
    </View>
  );
}
