import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { showToast } from '@/components/ui/Toast';
import { translateError } from '@/locales/translateError';

import type { CaptureRequest } from './CaptureOverlays';
import type { Editor } from '../Editor';
import type { PendingCapture } from '../draft/editorState';
import type { FillRunner } from '../hooks/useFillRunner';

const FAILURE_ICONS: Record<string, IconName> = {
  cancelled: 'pause-circle',
  item_not_found: 'search',
  needs_connection: 'cloud-offline',
  recording_interrupted: 'call',
  speech_model_unavailable: 'hourglass',
  unrecognized_input: 'help-circle',
};

interface PendingCapturesProps {
  editor: Editor;
  fillRunner: FillRunner;
  onStartCapture: (request: CaptureRequest) => void;
}

function PendingCaptureBanner({
  editor,
  fillRunner,
  onStartCapture,
  pendingCapture,
}: PendingCapturesProps & { pendingCapture: PendingCapture }): ReactNode {
  const { t } = useTranslation(['aiFill', 'common']);
  const { id, capture, failureCode, transcript, replacedFillId } = pendingCapture;
  const title =
    failureCode === 'cancelled' ? t('pending.cancelled') : translateError({ code: failureCode });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function discardCapture(): void {
    editor.setPendingCapture(id, null);
    if (transcript !== undefined) return;
    showToast({
      tone: 'info',
      message: t(`pending.discarded.${capture.type}`),
      action: {
        label: t('common:actions.undo'),
        onPress: () => editor.setPendingCapture(id, pendingCapture),
      },
    });
  }

  function getMessage(): string {
    if (transcript === undefined) return t(`pending.kept.${capture.type}`);
    return transcript ? t('pending.unchanged', { transcript }) : t(`pending.blank.${capture.type}`);
  }

  const actions: ButtonProps[] = [];
  if (transcript === undefined) {
    actions.push({
      label: t(
        failureCode === 'recording_interrupted' ? 'pending.useRecording' : 'common:actions.retry',
      ),
      onPress: () => fillRunner.retryCapture(pendingCapture),
    });
  } else if (capture.type !== 'text') {
    actions.push({
      label: t(`pending.repeat.${capture.type}`),
      onPress: () => onStartCapture({ type: capture.type }),
    });
  }
  if (transcript || failureCode === 'speech_model_unavailable') {
    actions.push({
      label: t(transcript ? 'text.editTitle' : 'actions.typeInstead'),
      onPress: () =>
        onStartCapture({
          type: 'text',
          initialText: transcript,
          replacedFillId,
          replacedCaptureId: id,
        }),
    });
  }
  const disabled = fillRunner.processingCapture !== null;

  return (
    <Banner
      tone="warning"
      icon={FAILURE_ICONS[failureCode] ?? 'alert-circle'}
      title={title}
      message={getMessage()}
      actions={[
        ...actions.map((action) => ({ ...action, disabled })),
        { label: t('common:actions.discard'), variant: 'plain', onPress: discardCapture },
      ]}
    />
  );
}

/** One banner for each capture that did not fill the order, with its cause and what to do next. */
export function PendingCaptureBanners(props: PendingCapturesProps): ReactNode {
  const pendingCaptures = useStore(props.editor.state, (state) => state.pendingCaptures);

  return pendingCaptures
    .filter(({ id }) => id !== props.fillRunner.processingCapture?.id)
    .map((pendingCapture) => (
      <PendingCaptureBanner key={pendingCapture.id} pendingCapture={pendingCapture} {...props} />
    ));
}
