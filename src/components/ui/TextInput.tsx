import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/tokens';

import { useTextStyle } from './Text';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
  /** The height of a multiline input while its text is short. */
  minHeight?: number;
}

/** An input with no frame. Inside a sheet it makes the sheet follow the keyboard. */
export function TextInput({
  variant,
  minHeight = MULTILINE_MIN_HEIGHT,
  ...props
}: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({ variant });
  const isInSheet = Boolean(useBottomSheetInternal(true));
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<NativeTextInputProps>;

  return (
    <Input
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors['text-muted']}
      cursorColor={colors['primary-text']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: props.multiline ? minHeight : undefined,
        paddingVertical: 13,
        outlineWidth: 0,
        outlineStyle: 'solid',
        textAlign: props.textAlign,
        color,
        fontFamily,
        fontSize,
      }}
      {...props}
    />
  );
}
