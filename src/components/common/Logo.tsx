import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { COLORS } from '@/theme/tokens';

/** The app's mark: a speech bubble (dito) holding a check (feito). */
export function Logo({ size = 56 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={COLORS.light.primary} />
      <Path
        d="M36 22h28a17 17 0 0 1 17 17v15a17 17 0 0 1-17 17H47L33 82c-1.6 1.2-3.5.1-3.5-1.8V69.7A17 17 0 0 1 19 54V39a17 17 0 0 1 17-17z"
        fill={COLORS.light.inverse}
      />
      <Path
        d="M36 47l10 10 19-21"
        fill="none"
        stroke={COLORS.light['on-inverse']}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
