import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A muted label with its value at the right, or below it when both do not fit. */
export function LabeledValue({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="text-muted" className="shrink">
        {label}
      </Text>
      {children}
    </View>
  );
}
