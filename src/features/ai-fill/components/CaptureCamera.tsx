import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FullScreenModal } from '@/features/attachments/components/FullScreenModal';
import { Viewfinder } from '@/features/attachments/components/Viewfinder';
import { useWorkspace } from '@/store/hooks';

import { PINNED_MAX_TEXT_SCALE } from './CaptureBar';
import { useGuestNotice } from '../hooks/useGuestNotice';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

function FramingGuide(): ReactNode {
  const { t } = useTranslation('aiFill');
  const { lineOfWork } = useWorkspace();
  const guestNotice = useGuestNotice();

  return (
    <View className="flex-1 gap-4 p-4">
      <View className="flex-1 justify-center">
        <View className="max-h-72 flex-1">
          {CORNER_CLASS_NAMES.map((className) => (
            <View key={className} className={`absolute h-10 w-10 border-white ${className}`} />
          ))}
        </View>
      </View>
      <View className="gap-1 self-center rounded-2xl bg-black/80 px-4 py-2.5">
        <Text
          variant="secondary"
          weight="medium"
          maxScale={PINNED_MAX_TEXT_SCALE}
          className="text-center"
        >
          {t(`camera.guide.${lineOfWork}`)}
        </Text>
        {guestNotice ? (
          <Text
            variant="caption"
            weight="regular"
            color="text-muted"
            maxScale={PINNED_MAX_TEXT_SCALE}
            className="text-center"
          >
            {guestNotice}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface CaptureCameraProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** Photographs a plate, a label or a note for a fill, with a chance to retake it. */
export function CaptureCamera({ onCapture, onClose }: CaptureCameraProps): ReactNode {
  const { t } = useTranslation('aiFill');
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  return (
    <FullScreenModal title={t('camera.title')} onClose={onClose}>
      {photoUri ? (
        <>
          <Image
            source={{ uri: photoUri }}
            alt={t('card.photo')}
            contentFit="contain"
            style={{ flex: 1 }}
          />
          <Row className="p-4">
            <Button
              label={t('camera.retake')}
              variant="outline"
              size="large"
              onPress={() => setPhotoUri(null)}
            />
            <Button
              label={t('camera.usePhoto')}
              icon="sparkles"
              size="large"
              className="grow"
              onPress={() => onCapture(photoUri)}
            />
          </Row>
        </>
      ) : (
        <Viewfinder
          multiple={false}
          onTakePhoto={setPhotoUri}
          onPickPhotos={([uri]) => uri && onCapture(uri)}
        >
          <FramingGuide />
        </Viewfinder>
      )}
    </FullScreenModal>
  );
}
