import { normalizeSearchText } from '@/domain/search';

interface TranscriptSegment {
  text: string;
  isUsed: boolean;
}

interface Word {
  term: string;
  start: number;
  end: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\d]+/gu;
/** Punctuation that ends a phrase. Inside a number or a plate it has no space after it. */
const PHRASE_BREAK_PATTERN = /[,.;:!?]\s|\n/;

function listWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    term: normalizeSearchText(word),
    start: index,
    end: index + word.length,
  }));
}

/** Finds the first unused occurrence of `sourceText`, or else of each of its words. */
function findSourceWords(unusedWords: Word[], sourceText: string): Word[] {
  const terms = listWords(sourceText).map((word) => word.term);
  const startIndex = unusedWords.findIndex((_, index) =>
    terms.every((term, offset) => unusedWords[index + offset]?.term === term),
  );
  if (startIndex >= 0) return unusedWords.slice(startIndex, startIndex + terms.length);
  return terms.flatMap((term) => unusedWords.find((word) => word.term === term) ?? []);
}

/** Splits `transcript` into the runs of words that operations used and the text between them. */
export function splitTranscript(
  transcript: string,
  sourceTexts: readonly string[],
): TranscriptSegment[] {
  const words = listWords(transcript);
  const usedWords = new Set<Word | undefined>();
  for (const sourceText of sourceTexts) {
    const unusedWords = words.filter((word) => !usedWords.has(word));
    findSourceWords(unusedWords, sourceText).forEach((word) => usedWords.add(word));
  }

  const segments: TranscriptSegment[] = [];
  const appendText = (text: string, isUsed: boolean): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isUsed === isUsed) lastSegment.text += text;
    else if (text) segments.push({ text, isUsed });
  };
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const gap = transcript.slice(previousWord?.end ?? 0, word.start);
    const isBetweenUsedWords = usedWords.has(previousWord) && usedWords.has(word);
    appendText(gap, isBetweenUsedWords && !PHRASE_BREAK_PATTERN.test(gap));
    appendText(transcript.slice(word.start, word.end), usedWords.has(word));
  });
  appendText(transcript.slice(words.at(-1)?.end ?? 0), false);
  return segments;
}
