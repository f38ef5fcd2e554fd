import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface SetupStepProps {
  number: number;
  instruction: string;
  children?: ReactNode;
}

/** A numbered row of a `ListCard`. */
export function SetupStep({ number, instruction, children }: SetupStepProps): ReactNode {
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-inverse">
          <Text variant="secondary" weight="semibold" color="on-inverse" maxScale={1.3}>
            {number}
          </Text>
        </View>
        <Text weight="medium" className="flex-1">
          {instruction}
        </Text>
      </View>
      {children}
    </View>
  );
}
