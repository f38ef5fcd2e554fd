import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { TaskQueue } from '@/store/storage/TaskQueue';

import { recordSpeech, type Recording } from '../recording/recordSpeech';
import { estimateNoiseLevel } from '../recording/silenceDetection';

export const METER_LEVEL_COUNT = 33;
const METER_RANGE_DB = 40;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export interface SpeechRecorder {
  status: 'starting' | 'recording' | 'denied' | 'failed';
  elapsedSeconds: number;
  /** The latest levels above the noise, from 0 to 1, newest first. */
  levels: SharedValue<number[]>;
  finishRecording: () => void;
}

/** On Android a request pauses the app for a moment, even when the permission is granted. */
async function ensureMicrophonePermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

/** On iOS, another app's music pauses while `record` runs, and resumes after it. */
async function runInAudioSession(record: () => Promise<void>): Promise<void> {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  try {
    await record();
  } finally {
    await setIsAudioActiveAsync(false);
    await setAudioModeAsync({ allowsRecording: false });
  }
}

/** Records while `isActive`. Turning it off before `onRecorded` is called discards the audio. */
export function useSpeechRecorder(
  isActive: boolean,
  onRecorded: (recording: Recording) => void,
): SpeechRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  // A recording starts only after the previous one has released the microphone.
  const [queue] = useState(() => new TaskQueue());
  const [status, setStatus] = useState<SpeechRecorder['status']>('starting');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const levels = useSharedValue<number[]>([]);
  const requestEndRef = useRef<(reason: Recording['endReason']) => void>(null);
  const handleRecorded = useEffectEvent(onRecorded);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;

    function onProgress(levelsDb: readonly number[], durationMs: number): void {
      const noiseLevel = estimateNoiseLevel(levelsDb);
      const latestLevels = levelsDb.slice(-METER_LEVEL_COUNT).reverse();
      levels.set(latestLevels.map((level) => (level - noiseLevel) / METER_RANGE_DB));
      setStatus('recording');
      setElapsedSeconds(Math.floor(durationMs / 1000));
    }

    async function runRecording(): Promise<void> {
      setStatus('starting');
      setElapsedSeconds(0);
      levels.set([]);
      if (!(await ensureMicrophonePermission())) return setStatus('denied');
      if (isCancelled) return;

      const endRequest = new Promise<Recording['endReason']>((resolve) => {
        requestEndRef.current = resolve;
      });
      await runInAudioSession(async () => {
        const recording = await recordSpeech(recorder, { endRequest, onProgress });
        if (!isCancelled) handleRecorded(recording);
      });
    }

    queue.run(runRecording).catch(() => isCancelled || setStatus('failed'));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') requestEndRef.current?.('interruption');
    });
    return () => {
      isCancelled = true;
      requestEndRef.current?.('request');
      subscription.remove();
    };
  }, [isActive, levels, queue, recorder]);

  return {
    status,
    elapsedSeconds,
    levels,
    finishRecording: () => requestEndRef.current?.('request'),
  };
}
