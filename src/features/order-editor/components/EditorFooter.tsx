import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Money } from '@/components/common/Money';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSheetState } from '@/components/ui/useSheetState';
import { calculateSubtotal, calculateTotal } from '@/domain/totals';
import type { Capture } from '@/features/ai-fill/capture';
import { AiChip } from '@/features/ai-fill/components/AiMark';
import {
  CaptureBar,
  PINNED_MAX_TEXT_SCALE,
  ProcessingBar,
} from '@/features/ai-fill/components/CaptureBar';
import { useFormatters } from '@/locales/FormatProvider';

import { TotalsSheet } from './TotalsSheet';
import type { Editor } from '../Editor';
import { isSameDraft } from '../draft/orderDraft';
import { useEditorExit } from '../hooks/useEditorExit';
import { useEditorView } from '../hooks/useEditorView';
import type { FillRunner } from '../hooks/useFillRunner';

function TotalButton({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const { draft, getAiFilledIndex } = useEditorView(editor);
  const { items, discountCents } = draft;
  const totalCents = calculateTotal(items, discountCents);
  const sheet = useSheetState<void>();

  return (
    <>
      <Touchable
        aria-label={t('totals.open', { total: formatMoney(totalCents) })}
        className="min-h-12 max-w-full grow justify-center pl-1"
        onPress={() => sheet.open()}
      >
        <View className="flex-row items-center gap-1">
          <Text
            variant="caption"
            color="text-muted"
            maxScale={PINNED_MAX_TEXT_SCALE}
            className="shrink"
          >
            {t(discountCents > 0 ? 'totals.discounted' : 'totals.total')}
          </Text>
          {getAiFilledIndex('discountCents') >= 0 ? (
            <AiChip />
          ) : (
            <Icon name="chevron-up" size={14} />
          )}
        </View>
        <Money cents={totalCents} variant="title" weight="bold" maxScale={1} />
      </Touchable>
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

interface EditorFooterProps {
  editor: Editor;
  fillRunner: FillRunner;
  onStartCapture: (type: Capture['type']) => void;
}

export function EditorFooter({ editor, fillRunner, onStartCapture }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const { draft } = useEditorView(editor);
  const { isSaving, saveOrder } = useEditorExit(editor);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { processingCapture, cancelFill } = fillRunner;
  // The orange action is the next step: Speak on an untouched, empty order, and Save after that.
  const isSaveNext =
    draft.items.length > 0 || !isSameDraft(draft, editor.state.getState().initialDraft);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <TotalButton editor={editor} />
        <Button
          label={t('actions.save')}
          variant={isSaveNext ? 'primary' : 'outline'}
          loading={isSaving}
          disabled={processingCapture !== null}
          className="min-w-28 grow"
          onPress={saveOrder}
        />
      </View>
      {processingCapture && (
        <ProcessingBar captureType={processingCapture.type} onCancel={cancelFill} />
      )}
      {!processingCapture && !isKeyboardVisible && (
        <CaptureBar isPrimary={!isSaveNext} onStartCapture={onStartCapture} />
      )}
    </>
  );
}
