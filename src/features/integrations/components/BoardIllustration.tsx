import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

const WIDTH = 232;
const HEIGHT = 148;
const COLUMNS = [
  { color: 'info', fill: 'info-fill', cardCount: 3 },
  { color: 'primary', fill: 'progress-fill', cardCount: 2 },
  { color: 'success', fill: 'success-fill', cardCount: 1 },
] as const;

/** A TV that shows columns of orders. */
export function BoardIllustration(): ReactNode {
  const { colors } = useTheme();
  const frameColor = colors['text-muted'];

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect x={108} y={130} width={16} height={14} fill={frameColor} />
        <Rect x={78} y={141} width={76} height={6} rx={3} fill={frameColor} />
        <Rect width={WIDTH} height={132} rx={14} fill={frameColor} />
        <Rect x={4} y={4} width={WIDTH - 8} height={124} rx={10} fill={colors.surface} />
        {COLUMNS.map(({ color, fill, cardCount }, columnIndex) => (
          <G key={color} transform={`translate(${16 + columnIndex * 69} 16)`}>
            <Rect width={34} height={6} rx={3} fill={colors['border-strong']} />
            {Array.from({ length: cardCount }, (_, cardIndex) => (
              <G key={cardIndex} transform={`translate(0 ${13 + cardIndex * 30})`}>
                <Rect width={62} height={26} rx={6} fill={colors[fill]} />
                <Rect x={7} y={7} width={30} height={5} rx={2.5} fill={colors[color]} />
                <Rect
                  x={7}
                  y={16}
                  width={44}
                  height={3}
                  rx={1.5}
                  fill={colors[color]}
                  opacity={0.4}
                />
              </G>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
