import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

/** Secondary actions in wrapping lines that fill the width. A false entry is left out. */
export function ButtonGrid({ actions }: { actions: (ButtonProps | false)[] }): ReactNode {
  const buttons = actions.filter((action) => action !== false);
  if (buttons.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((action) => (
        <Button
          key={action.label}
          variant="outline"
          size="small"
          className="min-h-12 grow"
          {...action}
        />
      ))}
    </View>
  );
}
