import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** Also the label for screen readers. With large text, one word is shown in its place. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();

  return (
    <View className="min-h-[50px] flex-row items-center gap-2 rounded-2xl border border-border bg-surface pl-3.5">
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isLargeText ? t('actions.search') : placeholder}
        autoCorrect={false}
        returnKeyType="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
