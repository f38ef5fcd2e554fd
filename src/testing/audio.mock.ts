/** The part of expo-audio that the app uses. The permission is granted. */

export const recorder = {
  uri: 'file:///cache/recording.m4a',
  isRecording: false,
  prepareToRecordAsync: async () => undefined,
  record: () => (recorder.isRecording = true),
  stop: async () => (recorder.isRecording = false),
  getStatus: () => ({ isRecording: recorder.isRecording, durationMillis: 1000, metering: -50 }),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const useAudioRecorder = () => recorder;
export const getRecordingPermissionsAsync = async () => ({ granted: true });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
export const setAudioModeAsync = async () => undefined;
export const setIsAudioActiveAsync = async () => undefined;
