const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[!-/:-@[-`{-~ªº°\u2010-\u2027]/g;

/** Lowers the case and removes accents and punctuation. Spaces are kept. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Whether two names differ only in case, accents, punctuation or spacing. */
export function isSameName(firstName: string, secondName: string): boolean {
  return splitSearchTerms(firstName).join(' ') === splitSearchTerms(secondName).join(' ');
}

/** Keeps the values whose text has every term of `query`. Suits lists of a few hundred values. */
export function filterByQuery<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): readonly Value[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return values;

  return values.filter((value) => {
    const text = normalizeSearchText(getText(value));
    return terms.every((term) => text.includes(term));
  });
}
