import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { EmptyState } from '@/components/common/EmptyState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';

import { pickPhotos } from '../pickFiles';

function CameraDenied({ onOpenGallery }: { onOpenGallery: () => void }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { externalApps } = useAdapters();

  return (
    <ScrollView contentContainerClassName="grow gap-2 p-4">
      <EmptyState
        icon="camera"
        tone="warning"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
      />
      <Button
        label={t('common:actions.openSettings')}
        onPress={() => externalApps.openSystemSettings()}
      />
      <Button label={t('add.gallery')} variant="outline" onPress={onOpenGallery} />
    </ScrollView>
  );
}

interface ViewfinderProps {
  /** Whether the gallery lets the user choose several pictures. */
  multiple: boolean;
  onTakePhoto: (uri: string) => void;
  onPickPhotos: (uris: string[]) => void;
  /** Drawn over the camera's picture. */
  children?: ReactNode;
}

/** The camera with its permission, shutter, torch and gallery button. */
export function Viewfinder({
  multiple,
  onTakePhoto,
  onPickPhotos,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation('attachments');
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [status, setStatus] = useState<'busy' | 'ready' | 'failed'>('busy');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const cameraRef = useRef<CameraView>(null);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  async function takePhoto(): Promise<void> {
    setStatus('busy');
    try {
      const photo = await cameraRef.current?.takePictureAsync();
      setStatus('ready');
      if (photo) onTakePhoto(photo.uri);
    } catch {
      setStatus('failed');
    }
  }

  async function openGallery(): Promise<void> {
    try {
      const uris = await pickPhotos({ multiple });
      if (uris.length > 0) onPickPhotos(uris);
    } catch {
      setStatus('failed');
    }
  }

  if (!permission) return null;
  if (!permission.granted) return <CameraDenied onOpenGallery={openGallery} />;

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-3xl bg-background">
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
        />
        {status === 'failed' && (
          <Banner tone="danger" icon="alert-circle" title={t('camera.failed')} className="m-4" />
        )}
        {children}
      </View>
      <View className="flex-row items-center justify-around px-4 py-6">
        <IconButton
          icon="images-outline"
          label={t('add.gallery')}
          variant="outline"
          onPress={openGallery}
        />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={status === 'busy'}
          className="h-20 w-20 rounded-full border-4 border-white p-1"
          onPress={takePhoto}
        >
          <View className="flex-1 rounded-full bg-white" />
        </Touchable>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('camera.torch')}
          variant={isTorchOn ? 'inverse' : 'outline'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}
