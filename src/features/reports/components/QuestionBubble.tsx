import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface QuestionBubbleProps {
  text: string;
  onEdit: (text: string) => void;
}

export function QuestionBubble({ text, onEdit }: QuestionBubbleProps): ReactNode {
  const { t } = useTranslation('reports');

  return (
    <Touchable
      accessibilityHint={t('question.edit')}
      className="min-h-12 max-w-[90%] flex-row items-center gap-2.5 self-end rounded-2xl rounded-br-md bg-inverse px-4 py-2.5"
      onPress={() => onEdit(text)}
    >
      <Text color="on-inverse" className="shrink">
        {text}
      </Text>
      <Icon name="pencil" size={14} color="on-inverse" />
    </Touchable>
  );
}
