import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGenerateId } from '@/store/hooks';
import { useDataLayer } from '@/sync/hooks';

import { requestAnswer, type FinanceQueryResult, type Question } from '../financeQuery';

interface FinanceQueryState {
  /** Null until the first question. */
  result: UseQueryResult<FinanceQueryResult> | null;
  /** Empty until a spoken question is transcribed. */
  questionText: string;
  askQuestion: (question: Question) => void;
}

export function useFinanceQuery(): FinanceQueryState {
  const dataLayer = useDataLayer();
  const navigation = useAppNavigation();
  const generateId = useGenerateId();
  const { locale } = useFormatters();
  const [request, setRequest] = useState<{ id: string; question: Question } | null>(null);

  const result = useQuery<FinanceQueryResult>({
    queryKey: ['financeQuery', request?.id],
    queryFn: request
      ? ({ client, queryKey }) => {
          // A refresh of a spoken question sends its transcript, not the audio again.
          const text = client.getQueryData<FinanceQueryResult>(queryKey)?.question;
          const question = text && 'recording' in request.question ? { text } : request.question;
          return requestAnswer(dataLayer, question, locale);
        }
      : skipToken,
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });
  const { isSuccess, refetch } = result;

  // The user may have recorded a payment on one of the answer's orders.
  useEffect(() => {
    if (isSuccess) return navigation.addListener('focus', () => void refetch());
  }, [isSuccess, navigation, refetch]);

  const typedText = request && 'text' in request.question ? request.question.text : '';
  return {
    result: request && result,
    questionText: result.data?.question ?? typedText,
    askQuestion: (question) => setRequest({ id: generateId(), question }),
  };
}
