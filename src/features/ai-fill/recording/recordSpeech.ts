import type { AudioRecorder } from 'expo-audio';

import { hasSpeechEnded, LEVEL_INTERVAL_MS } from './silenceDetection';

export const MAX_RECORDING_MS = 180_000;
/** The encoder's padding and a late poll must not take the file past the server's limit. */
const LIMIT_MARGIN_MS = 1000;

export interface Recording {
  uri: string;
  mime: string;
  durationMs: number;
  /** `interruption` is a phone call, or the app leaving the foreground. */
  endReason: 'request' | 'silence' | 'limit' | 'interruption';
}

interface RecordingControls {
  /** Ends the recording when it resolves. */
  endRequest: Promise<Recording['endReason']>;
  onProgress: (levelsDb: readonly number[], durationMs: number) => void;
}

type Recorder = Pick<
  AudioRecorder,
  'prepareToRecordAsync' | 'record' | 'getStatus' | 'stop' | 'uri'
>;

function waitForNextLevel(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LEVEL_INTERVAL_MS));
}

async function waitForEnd(
  recorder: Recorder,
  { endRequest, onProgress }: RecordingControls,
): Promise<Pick<Recording, 'durationMs' | 'endReason'>> {
  const levelsDb: number[] = [];
  for (;;) {
    const requestedEndReason = await Promise.race([endRequest, waitForNextLevel()]);
    const { isRecording, durationMillis: durationMs, metering } = recorder.getStatus();
    if (requestedEndReason) return { durationMs, endReason: requestedEndReason };
    // The system pauses the recorder for a call.
    if (!isRecording) return { durationMs, endReason: 'interruption' };
    if (durationMs >= MAX_RECORDING_MS - LIMIT_MARGIN_MS) return { durationMs, endReason: 'limit' };

    if (metering !== undefined) levelsDb.push(metering);
    if (hasSpeechEnded(levelsDb)) return { durationMs, endReason: 'silence' };
    onProgress(levelsDb, durationMs);
  }
}

/** Records until silence, the limit, an interruption or a request, and releases the microphone. */
export async function recordSpeech(
  recorder: Recorder,
  controls: RecordingControls,
): Promise<Recording> {
  await recorder.prepareToRecordAsync();
  recorder.record();
  const end = await waitForEnd(recorder, controls).finally(() => recorder.stop());
  if (!recorder.uri) throw new Error('The recorder stopped with no uri.');
  return { ...end, uri: recorder.uri, mime: 'audio/mp4' };
}
