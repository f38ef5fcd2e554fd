import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';

interface StepHeadingProps {
  picture?: ReactNode;
  title: string;
  children: ReactNode;
}

export function StepHeading({ picture, title, children }: StepHeadingProps): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <View className="items-center gap-2 pb-3">
      {!isLargeText && picture}
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="max-w-full text-center">
        {children}
      </Text>
    </View>
  );
}
