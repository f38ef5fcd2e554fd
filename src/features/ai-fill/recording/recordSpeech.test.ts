import { MAX_RECORDING_MS, recordSpeech } from './recordSpeech';
import { LEVEL_INTERVAL_MS } from './silenceDetection';

const SPEECH_DB = [-18, -14, -22, -16, -30, -15, -20, -27];
const QUIET_ROOM_DB = [-62, -70, -160, -66];
const COMPRESSOR_DB = [-29, -28, -30, -28, -29];
const HAMMER_DB = [-50, -51, -49, -5, -50, -51];

function repeatLevels(pattern, seconds) {
  const length = (seconds * 1000) / LEVEL_INTERVAL_MS;
  return Array.from({ length }, (_, index) => pattern[index % pattern.length]);
}

/** The recorder reports `levelsDb` one by one, and is paused by the system after the last. */
async function recordLevels(levelsDb, endRequest = new Promise(() => {})) {
  let index = 0;
  const recorder = {
    uri: null,
    prepareToRecordAsync: async () => {},
    record() {},
    getStatus: () => ({
      isRecording: index < levelsDb.length,
      metering: levelsDb[index],
      durationMillis: ++index * LEVEL_INTERVAL_MS,
    }),
    async stop() {
      recorder.uri = 'file:///recording.m4a';
    },
  };
  const recording = recordSpeech(recorder, { endRequest, onProgress() {} });
  await jest.runAllTimersAsync();
  return recording;
}

beforeAll(() => jest.useFakeTimers());

test.each([
  ['a quiet room', QUIET_ROOM_DB],
  ['a running compressor', COMPRESSOR_DB],
  ['hammer blows', HAMMER_DB],
])('with %s, the recording ends two seconds after the speech', async (_, noise) => {
  const levels = [repeatLevels(noise, 1), repeatLevels(SPEECH_DB, 3), repeatLevels(noise, 9)];

  const { durationMs } = await recordLevels(levels.flat());

  expect(Math.round(durationMs / 1000)).toBe(6);
});

test('a pause to think does not end the recording', async () => {
  const speech = repeatLevels(SPEECH_DB, 3);
  const levels = [speech, repeatLevels(QUIET_ROOM_DB, 1.5), speech, repeatLevels(QUIET_ROOM_DB, 5)];

  expect(await recordLevels(levels.flat())).toMatchObject({ durationMs: 9500 });
});

test('noise with no speech does not end the recording', async () => {
  const recording = await recordLevels([-160, -160, ...repeatLevels(COMPRESSOR_DB, 20)]);

  expect(recording.durationMs).toBeGreaterThan(20_000);
});

test("the recording ends within the server's limit", async () => {
  const recording = await recordLevels(repeatLevels(SPEECH_DB, 200));

  expect(recording.endReason).toBe('limit');
  expect(recording.durationMs).toBeLessThan(MAX_RECORDING_MS);
});

test('a call that pauses the recorder keeps the audio', async () => {
  expect(await recordLevels(repeatLevels(SPEECH_DB, 3))).toMatchObject({
    endReason: 'interruption',
    uri: 'file:///recording.m4a',
  });
});

test('Done ends the recording during the speech', async () => {
  const recording = await recordLevels(repeatLevels(SPEECH_DB, 3), Promise.resolve('request'));

  expect(recording.endReason).toBe('request');
});
