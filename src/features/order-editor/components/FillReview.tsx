import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { CaptureThumbnail } from '@/features/ai-fill/components/CaptureThumbnail';
import { Transcript } from '@/features/ai-fill/components/Transcript';

import { Invitation } from './Invitation';
import type { Editor } from '../Editor';
import { mapAiFilledIndexes, type Fill } from '../draft/draftHistory';

interface FillReviewProps {
  editor: Editor;
  isProcessing: boolean;
  onEditTranscript: (fill: Fill) => void;
}

function listRemovedNames({ snapshotBefore, changes }: Fill): string[] {
  const removedIds = changes.flatMap((change) =>
    change.field === 'items' && !change.value ? change.id : [],
  );
  return snapshotBefore.items.filter(({ id }) => removedIds.includes(id)).map(({ name }) => name);
}

function LatestCapture({
  fill,
  isProcessing,
  onEditTranscript,
}: FillReviewProps & { fill: Fill }): ReactNode {
  const { t } = useTranslation('aiFill');
  const removedNames = listRemovedNames(fill);

  return (
    <View className="gap-1 rounded-xl bg-surface px-3 py-2">
      <View className="flex-row items-center gap-3">
        {fill.capture.type === 'image' && <CaptureThumbnail fileId={fill.capture.fileId} />}
        <Touchable
          aria-label={t('card.editTranscript', { transcript: fill.transcript })}
          disabled={isProcessing}
          hitSlop={8}
          className="min-h-8 flex-1 flex-row items-center gap-2"
          onPress={() => onEditTranscript(fill)}
        >
          <Transcript transcript={fill.transcript} sourceTexts={fill.sourceTexts} />
          <Icon name="create-outline" size={18} />
        </Touchable>
      </View>
      {removedNames.length > 0 && (
        <Text variant="caption" color="text-muted">
          {t('card.removed', { names: removedNames.join(', ') })}
        </Text>
      )}
    </View>
  );
}

function AiCard(props: FillReviewProps): ReactNode {
  const { t } = useTranslation('aiFill');
  const { editor, isProcessing } = props;
  const history = useStore(editor.state, (state) => state.history);
  const latestFill = history.fills.at(-1);
  const reviewCount = mapAiFilledIndexes(history.fills).size;
  const canUndoLatest = history.fills.length > 1;
  const canRedo = history.redoStack.length > 0;

  function renderAction(
    type: 'undoAllFills' | 'undoLatestFill' | 'redoFills',
    variant: 'ai' | 'plain',
  ): ReactNode {
    return (
      <Button
        label={t(`card.${type}`)}
        icon={type === 'redoFills' ? 'arrow-redo-outline' : 'arrow-undo-outline'}
        variant={variant}
        size="small"
        disabled={isProcessing}
        onPress={() => editor.dispatch({ type })}
      />
    );
  }

  return (
    <TintedView tone="ai" className="gap-2 rounded-2xl p-2.5">
      <Row className="gap-2">
        <View aria-live="polite" className="shrink flex-row items-center gap-2 pl-1.5">
          <Icon name="sparkles" size={18} color="ai" />
          <Text variant="secondary" weight="semibold" color="ai" className="shrink">
            {latestFill ? t('card.review', { count: reviewCount }) : t('card.undone')}
          </Text>
        </View>
        {renderAction(latestFill ? 'undoAllFills' : 'redoFills', 'ai')}
      </Row>
      {latestFill && <LatestCapture fill={latestFill} {...props} />}
      {latestFill && (canUndoLatest || canRedo) && (
        <View className="-my-1 flex-row flex-wrap justify-between">
          {canUndoLatest && renderAction('undoLatestFill', 'plain')}
          {canRedo && renderAction('redoFills', 'plain')}
        </View>
      )}
    </TintedView>
  );
}

/** The invitation while the order is empty, and the AI card after a fill. */
export function FillReview(props: FillReviewProps): ReactNode {
  const { history, pendingCaptures, isNewOrder } = useStore(props.editor.state);
  if (history.fills.length + history.redoStack.length > 0) return <AiCard {...props} />;

  const hasFailedCapture = pendingCaptures.length > (props.isProcessing ? 1 : 0);
  const isEmptyOrder = isNewOrder && history.manualDraft.items.length === 0;
  return isEmptyOrder && !hasFailedCapture && !props.editor.isRestored && <Invitation />;
}
