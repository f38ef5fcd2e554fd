import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AddRowProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** The row of a `ListCard` that adds to its list. */
export function AddRow({ label, icon = 'add-circle-outline', onPress }: AddRowProps): ReactNode {
  return (
    <Touchable className="min-h-[52px] flex-row items-center gap-2.5 px-4 py-3" onPress={onPress}>
      <Icon name={icon} size={22} color="primary-text" />
      <Text weight="medium" color="primary-text" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
