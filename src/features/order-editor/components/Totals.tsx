import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { Money } from '@/components/common/Money';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSheetState } from '@/components/ui/useSheetState';
import { calculateSubtotal, calculateTotal } from '@/domain/totals';
import { AiChip, AiHighlight } from '@/features/ai-fill/components/AiMark';
import { PINNED_MAX_TEXT_SCALE } from '@/features/ai-fill/components/CaptureBar';
import { useFormatters } from '@/locales/FormatProvider';

import { TotalsSheet } from './TotalsSheet';
import type { Editor } from '../Editor';
import { useAiFilledIndexes, useDraftField } from '../hooks/useDraft';

function TotalsSheetTrigger({ editor, ...props }: PressableProps & { editor: Editor }): ReactNode {
  const items = useDraftField(editor, 'items');
  const discountCents = useDraftField(editor, 'discountCents');
  const sheet = useSheetState<void>();

  return (
    <>
      <Touchable onPress={() => sheet.open()} {...props} />
      <TotalsSheet
        key={sheet.key}
        visible={sheet.visible}
        subtotalCents={calculateSubtotal(items)}
        discountCents={discountCents}
        onSubmit={(value) => {
          if (value !== discountCents) editor.editFields({ field: 'discountCents', value });
          sheet.close();
        }}
        onClose={sheet.close}
      />
    </>
  );
}

export function TotalButton({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const totalCents = calculateTotal(
    useDraftField(editor, 'items'),
    useDraftField(editor, 'discountCents'),
  );

  return (
    <TotalsSheetTrigger
      editor={editor}
      aria-label={t('totals.open', { total: formatMoney(totalCents) })}
      className="min-h-12 max-w-full grow justify-center pl-1"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="text-muted" maxScale={PINNED_MAX_TEXT_SCALE}>
          {t('totals.total')}
        </Text>
        <Icon name="chevron-up" size={14} />
      </View>
      <Money cents={totalCents} variant="title" weight="bold" maxScale={1} />
    </TotalsSheetTrigger>
  );
}

export function DiscountRow({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const discountCents = useDraftField(editor, 'discountCents');
  const aiFilledIndex = useAiFilledIndexes(editor).get('discountCents');
  const isAiFilled = aiFilledIndex !== undefined;
  if (discountCents === 0 && !isAiFilled) return null;

  return (
    <AiHighlight index={aiFilledIndex}>
      <TotalsSheetTrigger
        editor={editor}
        className="min-h-12 flex-row flex-wrap items-center gap-x-2 px-4 py-2.5"
      >
        <Text weight="medium">{t('totals.discount')}</Text>
        {isAiFilled && <AiChip />}
        <Money cents={0 - discountCents} className="ml-auto" />
      </TotalsSheetTrigger>
    </AiHighlight>
  );
}
