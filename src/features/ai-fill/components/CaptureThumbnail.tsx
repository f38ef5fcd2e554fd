import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/Touchable';
import { FullScreenModal } from '@/features/attachments/components/FullScreenModal';
import { ZoomableImage } from '@/features/attachments/components/ZoomableImage';
import { useLocalFileUri } from '@/store/hooks';

const THUMBNAIL_STYLE = { width: 56, height: 56, borderRadius: 8 };

/** The photo that a fill read. It opens full screen, to check the fill against it. */
export function CaptureThumbnail({ fileId }: { fileId: string }): ReactNode {
  const { t } = useTranslation('aiFill');
  const uri = useLocalFileUri(fileId);
  const [isOpen, setIsOpen] = useState(false);
  if (!uri) return null;

  return (
    <>
      <Touchable aria-label={t('card.viewPhoto')} onPress={() => setIsOpen(true)}>
        <Image source={{ uri }} alt="" style={THUMBNAIL_STYLE} />
      </Touchable>
      {isOpen && (
        <FullScreenModal title={t('card.photo')} onClose={() => setIsOpen(false)}>
          <ZoomableImage source={{ uri }} label={t('card.photo')} />
        </FullScreenModal>
      )}
    </>
  );
}
