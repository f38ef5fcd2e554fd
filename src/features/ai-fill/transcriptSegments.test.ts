import { array, assert, property, string } from 'fast-check';

import { splitTranscript } from './transcriptSegments';

function bracketUsedWords(transcript, sourceTexts) {
  return splitTranscript(transcript, sourceTexts)
    .map(({ text, isUsed }) => (isUsed ? `[${text}]` : text))
    .join('');
}

test('source texts match whatever their case and accents', () => {
  expect(bracketUsedWords('Civic da Ana, troca de Óleo.', ['ana', 'civic', 'troca de oleo'])).toBe(
    '[Civic] da [Ana], [troca de Óleo].',
  );
});

test('a word that one operation used is not matched for the next', () => {
  expect(bracketUsedWords('troca de óleo e mais óleo', ['troca de óleo', 'óleo'])).toBe(
    '[troca de óleo] e mais [óleo]',
  );
});

test('a source text does not match inside a longer word', () => {
  expect(bracketUsedWords('semana da Ana', ['ana'])).toBe('semana da [Ana]');
});

test('the segments always join into the whole transcript', () => {
  assert(
    property(string({ unit: 'grapheme' }), array(string()), (transcript, sourceTexts) => {
      const segments = splitTranscript(transcript, [...sourceTexts, transcript.slice(0, 4)]);

      expect(segments.map(({ text }) => text).join('')).toBe(transcript);
    }),
  );
});
