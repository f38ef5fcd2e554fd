import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="text-muted"
        className="shrink uppercase"
        style={{ letterSpacing: 0.6 }}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
