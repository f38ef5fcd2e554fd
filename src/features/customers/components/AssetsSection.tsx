import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import { AssetRow } from '@/features/orders/components/AssetRow';
import { useGenerateId, useWorkspace } from '@/store/hooks';

import { AssetSheet, type EditedAsset } from './AssetSheet';
import { useCustomerAssets } from '../hooks/useCustomerAssets';

export function AssetsSection({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('customers');
  const generateId = useGenerateId();
  const { lineOfWork } = useWorkspace();
  const assets = useCustomerAssets(customerId);
  const sheet = useSheetState<EditedAsset>();

  function addAsset(): void {
    sheet.open({ id: generateId(), isNew: true, customerId, label: '', plate: null, serial: null });
  }

  return (
    <Section title={t(`assets.title.${lineOfWork}`)}>
      <ListCard>
        {assets.map((asset) => (
          <AssetRow key={asset.id} asset={asset} onPress={() => sheet.open(asset)} />
        ))}
        <AddRow label={t(`assets.add.${lineOfWork}`)} onPress={addAsset} />
      </ListCard>
      {sheet.value && (
        <AssetSheet
          key={sheet.key}
          asset={sheet.value}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
