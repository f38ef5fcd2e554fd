import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: t('states.copied') });
}

export function CopyableValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row items-center rounded-xl bg-background py-2 pl-3">
      <View className="flex-1">
        <Text variant="caption" color="text-muted">
          {label}
        </Text>
        <Text selectable variant="secondary" weight="medium">
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        variant="ghost"
        label={`${t('actions.copy')}: ${label}`}
        onPress={() => copyText(value)}
      />
    </View>
  );
}
