const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a long address wrap before its `@` instead of in the middle of a word. */
export function formatEmail(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
