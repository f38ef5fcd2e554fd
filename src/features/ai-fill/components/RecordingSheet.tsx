import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { Illustration } from '@/components/common/Illustration';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { useTheme } from '@/theme/ThemeProvider';

import { LevelMeter } from './LevelMeter';
import { useSpeechRecorder, type SpeechRecorder } from '../hooks/useSpeechRecorder';
import { MAX_RECORDING_MS, type Recording } from '../recording/recordSpeech';

const LIMIT_WARNING_SECONDS = 30;

function formatElapsedTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function RecordingProgress({ levels, elapsedSeconds }: SpeechRecorder): ReactNode {
  const { t } = useTranslation('aiFill');
  const remainingSeconds = MAX_RECORDING_MS / 1000 - elapsedSeconds;
  // Locking the screen would interrupt the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <TintedView tone="ai" className="gap-2 rounded-2xl p-4">
      <Text
        role="timer"
        variant="title"
        color="ai"
        className="text-center"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatElapsedTime(elapsedSeconds)}
      </Text>
      <LevelMeter levels={levels} />
      <Text variant="secondary" color="text-muted" className="text-center">
        {remainingSeconds > LIMIT_WARNING_SECONDS
          ? t('recording.endsOnSilence')
          : t('recording.remaining', { seconds: remainingSeconds })}
      </Text>
    </TintedView>
  );
}

interface MicrophoneErrorProps {
  status: 'denied' | 'failed';
  onClose: () => void;
  onTypeInstead?: () => void;
}

function MicrophoneError({ status, onClose, onTypeInstead }: MicrophoneErrorProps): ReactNode {
  const { t } = useTranslation(['aiFill', 'common']);
  const { externalApps } = useAdapters();

  function openSettings(): void {
    onClose();
    void externalApps.openSystemSettings();
  }

  return (
    <>
      <View className="items-center gap-3">
        <Illustration icon="mic-off" tone="warning" />
        <Text color="text-muted" className="text-center">
          {t(`recording.message.${status}`)}
        </Text>
      </View>
      <View className="gap-2">
        {status === 'denied' && (
          <Button label={t('common:actions.openSettings')} onPress={openSettings} />
        )}
        {onTypeInstead && (
          <Button label={t('actions.typeInstead')} variant="outline" onPress={onTypeInstead} />
        )}
      </View>
    </>
  );
}

interface RecordingSheetProps extends Omit<MicrophoneErrorProps, 'status'> {
  /** Opening the sheet starts the recording, and closing it discards the audio. */
  visible: boolean;
  onRecorded: (recording: Recording) => void;
  /** Examples of what to say. */
  children?: ReactNode;
}

export function RecordingSheet({
  visible,
  onRecorded,
  onClose,
  onTypeInstead,
  children,
}: RecordingSheetProps): ReactNode {
  const { t } = useTranslation(['aiFill', 'common']);
  const { isLargeText } = useTheme();
  const recorder = useSpeechRecorder(visible, onRecorded);
  const { status } = recorder;

  return (
    <Sheet
      visible={visible}
      title={t(`recording.title.${status}`)}
      hasUnsavedInput={status === 'recording' || status === 'starting'}
      onClose={onClose}
    >
      {status === 'denied' || status === 'failed' ? (
        <MicrophoneError status={status} onClose={onClose} onTypeInstead={onTypeInstead} />
      ) : (
        <>
          <RecordingProgress {...recorder} />
          {/* With large text the examples go last, so that Done needs no scrolling. */}
          <View className={isLargeText ? 'flex-col-reverse gap-4' : 'gap-4'}>
            <View className="gap-4">{children}</View>
            <Row>
              <Button
                label={t('common:actions.cancel')}
                variant="outline"
                size="large"
                onPress={onClose}
              />
              <Button
                label={t('common:actions.done')}
                icon="checkmark"
                size="large"
                className="grow"
                disabled={status === 'starting'}
                onPress={recorder.finishRecording}
              />
            </Row>
          </View>
        </>
      )}
    </Sheet>
  );
}
