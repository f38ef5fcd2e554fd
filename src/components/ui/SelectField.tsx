import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Field, INPUT_FRAME_CLASS_NAME } from './Field';
import { PressableField } from './PressableField';
import { useTextStyle } from './Text';
import { SINGLE_LINE_MAX_TEXT_SCALE } from './TextInput';
import type { ChoiceProps } from './choice';

/** The platform's picker: a dropdown on Android, and a wheel under the field on iOS. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({ maxScale: SINGLE_LINE_MAX_TEXT_SCALE });
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedIndex}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors['text-muted']}
      itemStyle={{ color, fontFamily }}
      style={{
        width: '100%',
        minHeight: 46,
        backgroundColor: colors.surface,
        color,
        fontFamily,
        fontSize,
      }}
    >
      {options.map((option, index) => (
        <Picker.Item key={String(option.value)} label={option.label} value={index} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    return (
      <View>
        <PressableField
          label={label}
          value={options[selectedIndex]?.label ?? ''}
          onPress={() => setIsWheelVisible(!isWheelVisible)}
        />
        {isWheelVisible && picker}
      </View>
    );
  }
  return (
    <Field label={label}>
      <View className={INPUT_FRAME_CLASS_NAME}>{picker}</View>
    </Field>
  );
}
