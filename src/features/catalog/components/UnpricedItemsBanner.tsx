import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSheetState } from '@/components/ui/useSheetState';
import type { CatalogItem } from '@/domain/records';
import { usePermission, useRecords } from '@/store/hooks';

import { PricingSheet } from './PricingSheet';
import { listUnpricedItems } from '../catalogList';

export function UnpricedItemsBanner(): ReactNode {
  const { t } = useTranslation('catalog');
  const canEditPrices = usePermission('price_edits');
  const catalog = useRecords('catalogItems');
  const unpricedItems = useMemo(() => listUnpricedItems(catalog), [catalog]);
  const sheet = useSheetState<readonly CatalogItem[]>();

  return (
    <>
      {canEditPrices && unpricedItems.length > 0 && (
        <Banner
          tone="info"
          icon="pricetag"
          title={t('pricing.title', { count: unpricedItems.length })}
          message={t('pricing.message')}
          actions={[{ label: t('pricing.action'), onPress: () => sheet.open(unpricedItems) }]}
        />
      )}
      {sheet.value && (
        <PricingSheet
          key={sheet.key}
          items={sheet.value}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
