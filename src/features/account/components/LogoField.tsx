import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStore } from '@/store/hooks';
import { useLogo, useMediaSource } from '@/sync/media';

/** The logo is saved as soon as it is chosen, apart from the form around it. */
export function LogoField(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const store = useStore();
  const source = useMediaSource(useLogo());

  const choosing = useMutation({
    async mutationFn() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      if (assets?.[0]) await store.files.saveLogo(assets[0].uri);
    },
    onError: showErrorToast,
  });

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('logo.removeTitle'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) await store.dispatch({ type: 'removeLogo' }).catch(showErrorToast);
  }

  return (
    <Row className="gap-4">
      {source ? (
        // White in both themes, as the paper that it is printed on.
        <View className="h-20 w-20 rounded-2xl border border-border bg-white p-2">
          <Image alt={t('logo.label')} source={source} contentFit="contain" style={{ flex: 1 }} />
        </View>
      ) : (
        <View className="h-20 w-20 items-center justify-center rounded-2xl bg-primary-fill">
          <Icon name="storefront-outline" size={32} color="primary-text" />
        </View>
      )}
      <View className="shrink grow gap-2">
        <Text variant="secondary" color="text-muted">
          {t('logo.hint')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Button
            label={t(source ? 'logo.change' : 'logo.choose')}
            variant="outline"
            size="small"
            loading={choosing.isPending}
            onPress={() => choosing.mutate()}
          />
          {source && (
            <IconButton icon="trash-outline" label={t('logo.remove')} onPress={removeLogo} />
          )}
        </View>
      </View>
    </Row>
  );
}
