import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { formatPhone, getPhoneCountry, suggestNinthDigit } from '@/domain/phone';
import { useFormatters } from '@/locales/FormatProvider';

interface NinthDigitSuggestionProps {
  typedPhone: string;
  onAccept: (formattedPhone: string) => void;
}

/** Offers the complete form of a Brazilian mobile number that was typed with eight digits. */
export function NinthDigitSuggestion({
  typedPhone,
  onAccept,
}: NinthDigitSuggestionProps): ReactNode {
  const { t } = useTranslation('customers');
  const { currency } = useFormatters();
  const suggestion = getPhoneCountry(currency) === 'BR' && suggestNinthDigit(typedPhone);
  if (!suggestion) return null;

  const phone = formatPhone(suggestion);
  return (
    <Chip
      icon="bulb-outline"
      label={t('form.ninthDigit', { phone })}
      className="self-start"
      onPress={() => onAccept(phone)}
    />
  );
}
