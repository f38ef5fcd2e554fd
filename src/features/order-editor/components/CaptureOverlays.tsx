import { useEffect, type ReactNode } from 'react';

import { showErrorToast } from '@/components/common/showErrorToast';
import type { SheetState } from '@/components/ui/useSheetState';
import type { Capture, CaptureInput } from '@/features/ai-fill/capture';
import { CaptureCamera } from '@/features/ai-fill/components/CaptureCamera';
import { GuestNotice } from '@/features/ai-fill/components/GuestNotice';
import { RecordingSheet } from '@/features/ai-fill/components/RecordingSheet';
import { SpeechExamples } from '@/features/ai-fill/components/SpeechExamples';
import type { Recording } from '@/features/ai-fill/recording/recordSpeech';
import { getGuestToken } from '@/features/ai-fill/requestFill';
import { useApiClient } from '@/sync/hooks';

import { TextCaptureSheet } from './TextCaptureSheet';
import type { Editor } from '../Editor';
import { useDraftField } from '../hooks/useDraft';
import type { FillRunner } from '../hooks/useFillRunner';
import { useSpeechExamples } from '../hooks/useSpeechExamples';
import { keepCapture } from '../runFill';

export interface CaptureRequest {
  type: Capture['type'];
  initialText?: string;
  replacedFillId?: string;
  /** The pending capture that the new one makes unnecessary. */
  replacedCaptureId?: string;
}

interface CaptureOverlaysProps {
  editor: Editor;
  request: SheetState<CaptureRequest>;
  onSubmit: FillRunner['submitCapture'];
}

/** The recorder, the camera and the text sheet. `request` says which one is open. */
export function CaptureOverlays({ editor, request, onSubmit }: CaptureOverlaysProps): ReactNode {
  const apiClient = useApiClient();
  const examples = useSpeechExamples(useDraftField(editor, 'items'));
  const openType = request.visible ? request.value?.type : undefined;

  useEffect(() => {
    // The fill requests the token again if this fails, and reports that failure itself.
    if (openType && editor.store.isGuest) void Promise.allSettled([getGuestToken(apiClient)]);
  }, [apiClient, editor, openType]);

  function submitCapture(input: CaptureInput): void {
    // A closing sheet still takes taps.
    if (!request.visible) return;
    request.close();
    const { replacedCaptureId, replacedFillId } = request.value ?? {};
    if (replacedCaptureId) editor.setPendingCapture(replacedCaptureId, null);
    onSubmit(input, replacedFillId);
  }

  function handleRecorded({ endReason, ...audio }: Recording): void {
    const input = { type: 'audio', ...audio } as const;
    if (endReason !== 'interruption') return submitCapture(input);
    request.close();
    const id = editor.store.dependencies.generateId();
    keepCapture(editor, input, { id, failureCode: 'recording_interrupted' }).catch(showErrorToast);
  }

  return (
    <>
      <RecordingSheet
        visible={openType === 'audio'}
        onRecorded={handleRecorded}
        onTypeInstead={() => request.open({ type: 'text' })}
        onClose={request.close}
      >
        <SpeechExamples examples={examples} />
        <GuestNotice />
      </RecordingSheet>
      <TextCaptureSheet
        key={request.key}
        visible={openType === 'text'}
        initialText={request.value?.initialText}
        onSubmit={(text) => submitCapture({ type: 'text', text })}
        onClose={request.close}
      />
      {openType === 'image' && (
        <CaptureCamera
          onCapture={(uri) => submitCapture({ type: 'image', uri })}
          onClose={request.close}
        />
      )}
    </>
  );
}
