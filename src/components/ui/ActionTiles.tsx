import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Three tiles fit a 320-point screen. The width scales with the text, so the tiles then wrap. */
const MIN_TILE_WIDTH = 88;

export interface TileAction {
  icon: IconName;
  label: string;
  loading?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, loading = false, onPress }: TileAction): ReactNode {
  const { colors, textScale } = useTheme();

  return (
    <Touchable
      aria-busy={loading}
      disabled={loading}
      className="grow items-center gap-1 rounded-2xl border border-border bg-surface px-2 py-2.5"
      style={{ flexBasis: MIN_TILE_WIDTH * textScale }}
      onPress={onPress}
    >
      <View className="h-6 justify-center">
        {loading ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name={icon} size={22} color="text" />
        )}
      </View>
      <View className="grow justify-center">
        <Text variant="caption" weight="semibold" className="text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Secondary actions as a row of equal tiles. A false entry is left out. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => action && <ActionTile key={action.label} {...action} />)}
    </View>
  );
}
