import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/tokens';

import { useTextStyle } from './Text';

/** A single line cannot wrap. At this scale a CNPJ still fits a 320-point screen. */
export const SINGLE_LINE_MAX_TEXT_SCALE = 1.4;

const MULTILINE_MIN_HEIGHT = 96;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
  /** The height of a multiline input while its text is short. */
  minHeight?: number;
}

/**
 * A sheet's portal delivers a new `value` one commit late, from an effect. Meanwhile React Native
 * would restore the previous text, which moves the cursor and makes Android keyboards repeat words.
 */
function SheetTextInput({ value, onChangeText, ...props }: NativeTextInputProps): ReactNode {
  const [pendingText, setPendingText] = useState<string | null>(null);

  // eslint-disable-next-line react-hooks/set-state-in-effect -- batched with the portal's update
  useEffect(() => setPendingText(null), [pendingText]);

  return (
    <BottomSheetTextInput
      value={pendingText ?? value}
      onChangeText={(text) => {
        setPendingText(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

/** An input with no frame. Inside a sheet it makes the sheet follow the keyboard. */
export function TextInput({
  variant,
  minHeight = MULTILINE_MIN_HEIGHT,
  ...props
}: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({
    variant,
    maxScale: props.multiline ? undefined : SINGLE_LINE_MAX_TEXT_SCALE,
  });
  const isInSheet = Boolean(useBottomSheetInternal(true));
  const Input = isInSheet ? SheetTextInput : NativeTextInput;

  return (
    <Input
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors['text-muted']}
      cursorColor={colors['primary-text']}
      selectionHandleColor={colors['primary-text']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: props.multiline ? minHeight : undefined,
        paddingHorizontal: 0,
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
