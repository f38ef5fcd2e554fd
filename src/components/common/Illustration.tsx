import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Rect, Svg } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { SHADOWS, TONES, type Tone } from '@/theme/tokens';

/** The picture of an empty or blocked state: two order sheets on a tinted circle, and an icon. */
export function Illustration({
  icon,
  tone = 'progress',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const { colors, isLargeText } = useTheme();
  // Large text needs the space to keep the state's action on screen.
  if (isLargeText) return null;

  const fill = colors[TONES[tone].fill];
  const sheet = {
    x: 46,
    y: 24,
    width: 72,
    height: 92,
    rx: 12,
    fill: colors['surface-raised'],
    stroke: colors.border,
  };

  return (
    <View aria-hidden>
      <Svg width={168} height={144}>
        <Circle cx={84} cy={72} r={68} fill={fill} />
        <Circle cx={10} cy={104} r={6} fill={fill} />
        <Circle cx={158} cy={30} r={8} fill={fill} />
        <Rect {...sheet} opacity={0.7} transform="rotate(9 84 72)" />
        <G transform="rotate(-7 84 72)">
          <Rect {...sheet} />
          <Rect x={58} y={40} width={28} height={7} rx={3.5} fill={colors.primary} />
          <Rect x={58} y={58} width={48} height={6} rx={3} fill={colors['neutral-fill']} />
          <Rect x={58} y={72} width={38} height={6} rx={3} fill={colors['neutral-fill']} />
          <Rect x={58} y={86} width={44} height={6} rx={3} fill={colors['neutral-fill']} />
        </G>
      </Svg>
      <View
        className="absolute bottom-3 right-5 h-14 w-14 items-center justify-center rounded-[20px] bg-inverse"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name={icon} size={26} color="on-inverse" />
      </View>
    </View>
  );
}
