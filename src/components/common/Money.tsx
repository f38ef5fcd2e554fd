import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';

/** An amount in the workspace's currency, in tabular figures. It never shrinks or wraps in a row. */
export function Money({
  cents,
  weight = 'semibold',
  style,
  ...props
}: TextProps & { cents: number }): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <Text
      weight={weight}
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0 }, style]}
      {...props}
    >
      {formatMoney(cents)}
    </Text>
  );
}
