/**
 * Decides from the level meter that the user has stopped speaking. Levels are compared with the
 * shop's current noise, never with a fixed threshold, so a running compressor counts as silence.
 */

export const LEVEL_INTERVAL_MS = 100;

const SILENCE_SAMPLE_COUNT = 2000 / LEVEL_INTERVAL_MS;
const MIN_SPEECH_SAMPLE_COUNT = 500 / LEVEL_INTERVAL_MS;
/** Variation below this level is not sound in the room. */
const MIN_NOISE_LEVEL_DB = -60;
const MIN_SPEECH_MARGIN_DB = 5;
const NOISE_QUANTILE = 0.1;

function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length * fraction)] ?? MIN_NOISE_LEVEL_DB;
}

/** A median of three removes a single loud sample, such as a hammer blow. */
function removeImpulses(levelsDb: readonly number[]): number[] {
  return levelsDb.map((_, index) =>
    getQuantile(levelsDb.slice(Math.max(0, index - 1), index + 2), 0.5),
  );
}

/** `levelsDb` has one dBFS sample for each LEVEL_INTERVAL_MS since the recording began. */
export function estimateNoiseLevel(levelsDb: readonly number[]): number {
  const recentLevels = levelsDb.slice(-SILENCE_SAMPLE_COUNT);
  return Math.max(getQuantile(recentLevels, NOISE_QUANTILE), MIN_NOISE_LEVEL_DB);
}

/** True when there was speech, and the last two seconds were nearer to the noise than to it. */
export function hasSpeechEnded(levelsDb: readonly number[]): boolean {
  const noiseLevel = estimateNoiseLevel(levelsDb);
  const levels = removeImpulses(levelsDb);
  const speechLevels = levels.filter((level) => level > noiseLevel + MIN_SPEECH_MARGIN_DB);
  if (speechLevels.length < MIN_SPEECH_SAMPLE_COUNT) return false;

  const threshold = (noiseLevel + getQuantile(speechLevels, 0.5)) / 2;
  return levels.slice(-SILENCE_SAMPLE_COUNT).every((level) => level < threshold);
}
