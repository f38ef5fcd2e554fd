import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import type { Capture } from '@/features/ai-fill/capture';
import { CaptureBar, ProcessingBar } from '@/features/ai-fill/components/CaptureBar';

import { TotalButton } from './Totals';
import type { Editor } from '../Editor';
import { hasDraftChanges } from '../draft/editorState';
import { useEditorExit } from '../hooks/useEditorExit';
import type { FillRunner } from '../hooks/useFillRunner';

interface EditorFooterProps {
  editor: Editor;
  fillRunner: FillRunner;
  onStartCapture: (type: Capture['type']) => void;
}

export function EditorFooter({ editor, fillRunner, onStartCapture }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isSaving, saveOrder } = useEditorExit(editor);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { processingCapture, cancelFill } = fillRunner;
  // The orange action is the next step: Speak on an untouched, empty order, and Save after that.
  const isSaveNext = useStore(
    editor.state,
    (state) => state.initialDraft.items.length > 0 || hasDraftChanges(state),
  );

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
