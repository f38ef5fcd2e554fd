import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { INPUT_FRAME_CLASS_NAME } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

import { MAX_QUESTION_LENGTH } from '../financeQuery';

interface QuestionInputProps extends TextInputProps {
  value: string;
  onSubmit: (text: string) => void;
  onSpeak: () => void;
}

export function QuestionInput({ onSubmit, onSpeak, ...props }: QuestionInputProps): ReactNode {
  const { t } = useTranslation('reports');
  const text = props.value.trim();

  return (
    <View className="flex-row items-center gap-2">
      <View className={twMerge(INPUT_FRAME_CLASS_NAME, 'min-h-14 flex-1 rounded-2xl')}>
        <TextInput
          aria-label={t('question.placeholder')}
          placeholder={t('question.placeholder')}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onSubmitEditing={() => text && onSubmit(text)}
          {...props}
        />
      </View>
      <IconButton
        icon={text ? 'arrow-up' : 'mic'}
        label={t(text ? 'question.submit' : 'question.speak')}
        variant="primary"
        className="h-14 w-14"
        onPress={() => (text ? onSubmit(text) : onSpeak())}
      />
    </View>
  );
}
