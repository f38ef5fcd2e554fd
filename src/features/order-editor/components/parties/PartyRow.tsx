import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AiChip } from '@/features/ai-fill/components/AiMark';
import { useTheme } from '@/theme/ThemeProvider';

interface PartyRowProps {
  icon: IconName;
  label: string;
  /** Undefined for an empty field, which shows `placeholder`. */
  value?: string;
  placeholder: string;
  /** Shown after the value, such as a phone or a plate. */
  detail?: ReactNode;
  isAiFilled?: boolean;
  onPress: () => void;
}

export function PartyRow({
  icon,
  label,
  value,
  placeholder,
  detail,
  isAiFilled,
  onPress,
}: PartyRowProps): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Touchable className="min-h-16 flex-row items-center gap-3 px-4 py-2.5" onPress={onPress}>
      {!isLargeText && <Icon name={icon} size={22} color={isAiFilled ? 'ai' : 'text-muted'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="text-muted">
            {label}
          </Text>
          {isAiFilled && isLargeText && <AiChip />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {value === undefined && <Text color="text-muted">{placeholder}</Text>}
          {value ? (
            <Text weight="semibold" className="shrink">
              {value}
            </Text>
          ) : null}
          {detail}
        </View>
      </View>
      {isAiFilled && !isLargeText ? <AiChip /> : <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}
