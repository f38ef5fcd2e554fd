import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useGuestNotice } from '../hooks/useGuestNotice';

export function GuestNotice(): ReactNode {
  const notice = useGuestNotice();
  if (!notice) return null;

  return (
    <View className="flex-row gap-2">
      <Icon name="shield-checkmark-outline" size={15} />
      <Text variant="caption" weight="regular" color="text-muted" className="flex-1">
        {notice}
      </Text>
    </View>
  );
}
