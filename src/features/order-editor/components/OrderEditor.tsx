import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { showErrorToast } from '@/components/common/showErrorToast';
import { ScrollScreen } from '@/components/ui/Screen';
import { useSheetState } from '@/components/ui/useSheetState';

import { CaptureOverlays, type CaptureRequest } from './CaptureOverlays';
import { DraftAttachments } from './DraftAttachments';
import { DraftChecklist } from './DraftChecklist';
import { ApprovedOrderBanner, RestoredDraftBanner } from './EditorBanners';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FillReview } from './FillReview';
import { NotesSection } from './NotesSection';
import { PendingCaptureBanners } from './PendingCaptureBanners';
import type { Editor } from '../Editor';
import type { OrderEditorParams } from '../editorParams';
import { ItemsSection } from './items/ItemsSection';
import { PartiesCard } from './parties/PartiesCard';
import { useFillRunner } from '../hooks/useFillRunner';

interface OrderEditorProps {
  editor: Editor;
  params: OrderEditorParams;
  /** Called after a restored draft is discarded. */
  onRestart: () => void;
}

export function OrderEditor({ editor, params, onRestart }: OrderEditorProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fillRunner = useFillRunner(editor, () => scrollRef.current?.scrollTo({ y: 0 }));
  const captureRequest = useSheetState<CaptureRequest>();

  const applyParams = useEffectEvent(() => {
    for (const file of params.sharedFiles ?? []) {
      editor.addAttachment(file, { internal: true }).catch(showErrorToast);
    }
    if (params.sharedCapture) fillRunner.submitCapture(params.sharedCapture);
    else if (params.startRecording) captureRequest.open({ type: 'audio' });
  });
  useEffect(() => applyParams(), []);

  return (
    <>
      <ScrollScreen
        ref={scrollRef}
        header={<EditorHeader orderId={params.orderId} />}
        footer={
          <EditorFooter
            editor={editor}
            fillRunner={fillRunner}
            onStartCapture={(type) => captureRequest.open({ type })}
          />
        }
      >
        {editor.isRestored && <RestoredDraftBanner editor={editor} onDiscarded={onRestart} />}
        <ApprovedOrderBanner orderId={params.orderId} />
        <PendingCaptureBanners
          editor={editor}
          fillRunner={fillRunner}
          onStartCapture={captureRequest.open}
        />
        <FillReview
          editor={editor}
          isProcessing={fillRunner.processingCapture !== null}
          onEditTranscript={({ id, transcript }) =>
            captureRequest.open({ type: 'text', initialText: transcript, replacedFillId: id })
          }
        />
        <PartiesCard editor={editor} />
        <ItemsSection editor={editor} />
        <DraftAttachments editor={editor} />
        <DraftChecklist editor={editor} />
        <NotesSection editor={editor} />
      </ScrollScreen>
      <CaptureOverlays
        editor={editor}
        request={captureRequest}
        onSubmit={fillRunner.submitCapture}
      />
    </>
  );
}
