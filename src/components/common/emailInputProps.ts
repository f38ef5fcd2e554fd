import { MAX_LENGTHS } from '@/domain/fieldLimits';

/** The keyboard settings of an input for an email address. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_LENGTHS.email,
} as const;
