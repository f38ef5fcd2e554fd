import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Plate } from '@/components/common/Plate';
import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { Text } from '@/components/ui/Text';
import { useSheetState } from '@/components/ui/useSheetState';
import { formatPlate } from '@/domain/plate';
import type { Asset } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { AiHighlight } from '@/features/ai-fill/components/AiMark';
import { useRecord, useWorkspace } from '@/store/hooks';

import { AssetFormSheet } from './AssetFormSheet';
import { AssetSearchSheet } from './AssetSearchSheet';
import { PartyRow } from './PartyRow';
import type { Editor } from '../../Editor';
import type { DraftAsset } from '../../draft/orderDraft';
import { buildPickedAssetChanges } from '../../draft/partyChanges';
import { useAiFilledIndexes, useDraftField } from '../../hooks/useDraft';
import { CandidateChips } from '../CandidateChips';

function AssetIdentifiers({ asset }: { asset: DraftAsset }): ReactNode {
  return (
    <>
      {asset.plate ? <Plate plate={asset.plate} /> : null}
      {asset.serial ? (
        <Text variant="secondary" color="text-muted" className="shrink">
          {asset.serial}
        </Text>
      ) : null}
    </>
  );
}

function describeAsset({ label, plate, serial }: Asset): string {
  return joinDetails([label, plate ? formatPlate(plate) : serial]);
}

export function AssetField({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { lineOfWork } = useWorkspace();
  const { records, dependencies } = editor.store;
  const asset = useDraftField(editor, 'asset');
  const customer = useDraftField(editor, 'customer');
  const record = useRecord('assets', asset?.id);
  const proposal = record || asset?.candidateIds ? null : asset;
  const aiFilledIndex = useAiFilledIndexes(editor).get('asset');
  const search = useSheetState<void>();
  const form = useSheetState<DraftAsset>();

  function pickAsset(pickedAsset: Asset): void {
    search.close();
    editor.editFields(...buildPickedAssetChanges(records, editor.draft, pickedAsset));
  }

  function setAsset(value: DraftAsset | null): void {
    search.close();
    form.close();
    if (value !== asset) editor.editFields({ field: 'asset', value });
  }

  return (
    <AiHighlight index={aiFilledIndex}>
      <PartyRow
        icon={LINE_OF_WORK_ICONS[lineOfWork]}
        label={t(proposal ? `asset.new.${lineOfWork}` : `common:asset.${lineOfWork}`)}
        value={asset?.label}
        placeholder={t('search.placeholder')}
        detail={asset && <AssetIdentifiers asset={asset} />}
        isAiFilled={aiFilledIndex !== undefined}
        onPress={() => (proposal ? form.open(proposal) : search.open())}
      />
      {asset?.candidateIds && (
        <CandidateChips
          candidates={asset.candidateIds.flatMap((id) => records.get('assets', id) ?? [])}
          getLabel={describeAsset}
          onPick={pickAsset}
          otherLabel={t('ambiguous.none')}
          onPickOther={() => setAsset({ ...asset, candidateIds: undefined })}
        />
      )}

      <AssetSearchSheet
        visible={search.visible}
        customerId={customer?.id}
        onPick={pickAsset}
        onClear={asset ? () => setAsset(null) : undefined}
        onCreate={(fields) => {
          search.close();
          form.open({ id: dependencies.generateId(), serial: null, ...fields });
        }}
        onClose={search.close}
      />
      {form.value && (
        <AssetFormSheet
          key={form.key}
          visible={form.visible}
          asset={form.value}
          onSubmit={setAsset}
          onSearch={() => {
            form.close();
            search.open();
          }}
          onClose={form.close}
        />
      )}
    </AiHighlight>
  );
}
