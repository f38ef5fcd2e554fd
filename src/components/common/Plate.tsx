import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatPlate, getPlateFormat } from '@/domain/plate';
import { COLORS } from '@/theme/tokens';

const MERCOSUL_BAND_COLOR = '#1d4ed8';
// A plate keeps its real colours in dark mode.
const { surface, text, neutral, 'neutral-fill': grey } = COLORS.light;

/** A small licence plate: white under a blue band for Mercosul, grey for the others. */
export function Plate({ plate }: { plate: string }): ReactNode {
  const isMercosul = getPlateFormat(plate) === 'mercosul';

  return (
    <View
      className="overflow-hidden rounded border"
      style={{ borderColor: neutral, backgroundColor: isMercosul ? surface : grey }}
    >
      {isMercosul && <View className="h-1" style={{ backgroundColor: MERCOSUL_BAND_COLOR }} />}
      <Text
        variant="caption"
        weight="bold"
        className="px-1.5"
        style={{ color: text, letterSpacing: 0.6 }}
      >
        {formatPlate(plate)}
      </Text>
    </View>
  );
}
