import { useCallback } from 'react';

import type { Mutation } from '@/domain/mutations';
import { useFormatters } from '@/locales/FormatProvider';
import { useDerivedValue } from '@/store/hooks';

import { describeMutation, type MutationDescription } from '../describeMutation';

export function useMutationDescription(mutation: Mutation): MutationDescription {
  const formatters = useFormatters();
  return useDerivedValue(
    useCallback(
      ({ records }) => describeMutation(mutation, records, formatters),
      [formatters, mutation],
    ),
  );
}
