import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Money } from '@/components/common/Money';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { calculateLineTotal } from '@/domain/money';
import { AiChip, AiHighlight } from '@/features/ai-fill/components/AiMark';
import { useFormatters } from '@/locales/FormatProvider';
import { useStore } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import type { ItemSheetMode } from './ItemSheet';
import { assignCatalogItem } from '../../draft/draftItems';
import type { DraftItem } from '../../draft/orderDraft';
import { CandidateChips } from '../CandidateChips';

const REMOVE_THRESHOLD = 110;

interface ItemRowProps {
  item: DraftItem;
  aiFilledIndex: number | undefined;
  onOpen: (mode: ItemSheetMode) => void;
  onChange: (item: DraftItem) => void;
  onRemove: () => void;
}

function renderRemoveBackground(): ReactNode {
  return (
    <View className="flex-1 items-end justify-center bg-danger-fill pr-6">
      <Icon name="trash" size={22} color="danger" />
    </View>
  );
}

function ItemDetails({ item, isAiFilled }: { item: DraftItem; isAiFilled: boolean }): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney, formatQuantity } = useFormatters();
  const { unit, priceMissing, previousUnitPriceCents } = item;
  const quantityText = [formatQuantity(item.qty), unit, !priceMissing && '×']
    .filter(Boolean)
    .join(' ');
  const textProps = { variant: 'secondary', weight: 'regular', color: 'text-muted' } as const;

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text {...textProps}>{quantityText}</Text>
      {!priceMissing && previousUnitPriceCents !== undefined && (
        <Money
          {...textProps}
          aria-label={t('items.previousPrice', { price: formatMoney(previousUnitPriceCents) })}
          cents={previousUnitPriceCents}
          className="line-through"
        />
      )}
      {!priceMissing && <Money {...textProps} cents={item.unitPriceCents} />}
      {isAiFilled && <AiChip />}
    </View>
  );
}

function ItemCandidates({ item, onChange }: Pick<ItemRowProps, 'item' | 'onChange'>): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const { records } = useStore();
  if (!item.candidateIds) return null;

  return (
    <CandidateChips
      candidates={item.candidateIds.flatMap((id) => records.get('catalogItems', id) ?? [])}
      getLabel={({ name, priceCents }) =>
        priceCents > 0 ? `${name} · ${formatMoney(priceCents)}` : name
      }
      onPick={(catalogItem) => onChange(assignCatalogItem(item, catalogItem))}
      otherLabel={t('ambiguous.none')}
      onPickOther={() => onChange({ ...item, candidateIds: undefined })}
    />
  );
}

export function ItemRow({
  item,
  aiFilledIndex,
  onOpen,
  onChange,
  onRemove,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { isLargeText } = useTheme();
  const lineTotal = !item.priceMissing && (
    <Money cents={calculateLineTotal(item.qty, item.unitPriceCents)} />
  );

  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderRemoveBackground}
      onSwipeableOpen={onRemove}
    >
      <View className="bg-surface">
        <AiHighlight index={aiFilledIndex}>
          <Row className="gap-0">
            <Touchable
              accessibilityActions={[{ name: 'remove', label: t('common:actions.remove') }]}
              className="shrink grow px-4 py-2.5"
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'remove' && onRemove()
              }
              onPress={() => onOpen('edit')}
            >
              <View className="flex-row items-start gap-3">
                <Text weight="medium" className="flex-1">
                  {item.name}
                </Text>
                {!isLargeText && lineTotal}
              </View>
              <ItemDetails item={item} isAiFilled={aiFilledIndex !== undefined} />
              {isLargeText && lineTotal}
            </Touchable>
            {item.priceMissing && !item.candidateIds && (
              <Touchable
                aria-label={t('items.setPriceOf', { name: item.name })}
                className={isLargeText ? 'items-start px-4 pb-3' : 'min-h-12 justify-center pr-4'}
                onPress={() => onOpen('price')}
              >
                <Badge
                  tone="warning"
                  icon="pricetag"
                  label={t('items.setPrice')}
                  className="border border-warning py-1.5"
                />
              </Touchable>
            )}
          </Row>
          <ItemCandidates item={item} onChange={onChange} />
        </AiHighlight>
      </View>
    </Swipeable>
  );
}
