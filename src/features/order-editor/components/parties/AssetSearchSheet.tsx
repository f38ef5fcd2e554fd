import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetVisibilityProps } from '@/components/common/FormSheet';
import { Plate } from '@/components/common/Plate';
import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { getPlateFormat, listPlateForms, normalizePlate } from '@/domain/plate';
import type { Asset } from '@/domain/records';
import { filterByQuery } from '@/domain/search';
import { joinDetails } from '@/domain/text';
import { useStore, useWorkspace } from '@/store/hooks';
import type { RecordReader } from '@/store/records/RecordSet';

import type { DraftAsset } from '../../draft/orderDraft';
import { listCustomerAssets } from '../../draft/partyChanges';
import { SearchResults } from '../SearchResults';

interface AssetSearchProps {
  customerId?: string;
  onPick: (asset: Asset) => void;
  onCreate: (fields: Pick<DraftAsset, 'label' | 'plate'>) => void;
}

/** With no query, an order that has a customer lists only that customer's assets. */
function searchAssets(records: RecordReader, query: string, customerId?: string): readonly Asset[] {
  if (customerId && query.trim() === '') return listCustomerAssets(records, customerId);
  const assets = records.list('assets').filter((asset) => !asset.deletedAt);
  return filterByQuery(assets.reverse(), query, ({ label, plate, serial }) =>
    [label, serial, ...listPlateForms(plate ?? '')].join(' '),
  );
}

function AssetSearch({ customerId, onPick, onCreate }: AssetSearchProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { records } = useStore();
  const { lineOfWork } = useWorkspace();
  const [query, setQuery] = useState('');

  function createAsset(): void {
    const plate = normalizePlate(query);
    const isPlate = lineOfWork === 'automotive' && getPlateFormat(plate) !== 'other';
    onCreate(isPlate ? { label: '', plate } : { label: query.trim(), plate: null });
  }

  return (
    <>
      <SearchField
        autoFocus={listCustomerAssets(records, customerId).length === 0}
        placeholder={t(`asset.search.${lineOfWork}`)}
        value={query}
        onChangeText={setQuery}
      />
      <SearchResults
        query={query}
        results={searchAssets(records, query, customerId)}
        createLabel={t(`asset.new.${lineOfWork}`)}
        onCreate={createAsset}
        renderResult={(asset) => (
          <ListRow
            key={asset.id}
            icon={LINE_OF_WORK_ICONS[lineOfWork]}
            title={asset.label || t(`common:asset.${lineOfWork}`)}
            subtitle={joinDetails([records.get('customers', asset.customerId)?.name, asset.serial])}
            trailing={asset.plate ? <Plate plate={asset.plate} /> : null}
            chevron={false}
            onPress={() => onPick(asset)}
          />
        )}
      />
    </>
  );
}

export function AssetSearchSheet({
  visible,
  onClose,
  onClear,
  ...searchProps
}: AssetSearchProps & SheetVisibilityProps & { onClear?: () => void }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { lineOfWork } = useWorkspace();

  return (
    <Sheet
      fullHeight
      visible={visible}
      title={t(`common:asset.${lineOfWork}`)}
      footer={onClear && <Button label={t('search.clear')} variant="outline" onPress={onClear} />}
      onClose={onClose}
    >
      <AssetSearch {...searchProps} />
    </Sheet>
  );
}
