/** The questions asked before an order goes to its customer. `SendPrompts` renders them. */

import { create } from 'zustand';

import type { Customer } from '@/domain/records';

interface PromptState<Question> {
  visible: boolean;
  /** It stays while the sheet slides out. */
  question: Question | null;
}

interface Prompt<Question, Answer> {
  /** Resolves to null when the user closes the sheet. */
  requestAnswer: (question: Question) => Promise<Answer | null>;
  submitAnswer: (answer: Answer | null) => void;
  usePromptState: () => PromptState<Question>;
}

function createPrompt<Question, Answer>(): Prompt<Question, Answer> {
  const usePromptState = create<PromptState<Question>>(() => ({ visible: false, question: null }));
  let resolveAnswer: ((answer: Answer | null) => void) | undefined;

  return {
    usePromptState,
    requestAnswer(question) {
      resolveAnswer?.(null);
      usePromptState.setState({ visible: true, question });
      return new Promise((resolve) => {
        resolveAnswer = resolve;
      });
    },
    submitAnswer(answer) {
      usePromptState.setState({ visible: false });
      resolveAnswer?.(answer);
    },
  };
}

export const missingPricePrompt = createPrompt<{ itemNames: string[] }, 'edit' | 'continue'>();
export const guestPrompt = createPrompt<void, 'link' | 'pdf'>();
/** A null `phone` skips the question. */
export const phonePrompt = createPrompt<Customer, { phone: string | null }>();
