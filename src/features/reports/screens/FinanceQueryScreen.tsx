import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { RecordingSheet } from '@/features/ai-fill/components/RecordingSheet';

import { FinanceFeatureScreen } from '../components/FinanceFeatureScreen';
import { QuestionBubble } from '../components/QuestionBubble';
import { QuestionInput } from '../components/QuestionInput';
import { QuestionResult } from '../components/QuestionResult';
import { QuestionSuggestions } from '../components/QuestionSuggestions';
import type { Question } from '../financeQuery';
import { useFinanceQuery } from '../hooks/useFinanceQuery';

interface FinanceQueryProps {
  header: ReactNode;
  startRecording?: boolean;
}

function FinanceQuery({ header, startRecording = false }: FinanceQueryProps): ReactNode {
  const { t } = useTranslation('reports');
  const { result, questionText, askQuestion } = useFinanceQuery();
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [draft, setDraft] = useState('');
  const [isRecording, setIsRecording] = useState(startRecording);
  const showsSuggestions = !result?.isPending && result?.data?.outcome !== 'ambiguous_name';

  function submitQuestion(question: Question): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setIsRecording(false);
    setDraft('');
    askQuestion(question);
  }

  function editQuestion(text: string): void {
    setDraft(text);
    inputRef.current?.focus();
  }

  return (
    <ScrollScreen
      ref={scrollRef}
      header={header}
      footer={
        <QuestionInput
          ref={inputRef}
          value={draft}
          onChangeText={setDraft}
          onSubmit={(text) => submitQuestion({ text })}
          onSpeak={() => setIsRecording(true)}
        />
      }
    >
      {!result && (
        <Banner tone="ai" icon="sparkles" title={t('intro.title')} message={t('intro.message')} />
      )}
      {questionText !== '' && <QuestionBubble text={questionText} onEdit={editQuestion} />}
      {result?.isError && <ErrorBanner error={result.error} onRetry={result.refetch} />}
      {result?.data && <QuestionResult result={result.data} onAsk={submitQuestion} />}
      {result?.isPending && <SkeletonList rowCount={3} />}
      {showsSuggestions && <QuestionSuggestions onAsk={(text) => submitQuestion({ text })} />}
      <RecordingSheet
        visible={isRecording}
        onRecorded={(recording) => submitQuestion({ recording })}
        onClose={() => setIsRecording(false)}
        onTypeInstead={() => setIsRecording(false)}
      >
        <Text color="text-muted" className="text-center">
          “{t('suggestions.byMethod')}”
        </Text>
      </RecordingSheet>
    </ScrollScreen>
  );
}

export function FinanceQueryScreen({
  route,
}: StaticScreenProps<{ startRecording: boolean } | undefined>): ReactNode {
  const { t } = useTranslation('reports');
  const header = <StackHeader title={t('question.title')} />;

  return (
    <FinanceFeatureScreen feature="finance_query" header={header}>
      <FinanceQuery header={header} {...route.params} />
    </FinanceFeatureScreen>
  );
}
