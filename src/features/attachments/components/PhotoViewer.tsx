import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useMediaSource } from '@/sync/media';

import { AttachmentControls } from './AttachmentControls';
import { FullScreenModal } from './FullScreenModal';
import { ZoomableImage } from './ZoomableImage';
import type { AttachmentActions, DisplayedAttachment } from '../attachment';

interface PhotoPageProps {
  photo: DisplayedAttachment;
  label: string;
  onZoomChange: (isZoomed: boolean) => void;
}

function PhotoPage({ photo, ...imageProps }: PhotoPageProps): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const source = useMediaSource(photo);
  const [hasFailed, setHasFailed] = useState(false);
  if (source && !hasFailed) {
    return <ZoomableImage source={source} onError={() => setHasFailed(true)} {...imageProps} />;
  }

  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('viewer.unavailable')}
      message={source ? t('common:errors.needs_connection') : t('upload.remote_pending')}
    />
  );
}

interface PhotoViewerProps extends AttachmentActions {
  photos: DisplayedAttachment[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
  ...actions
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const pagerRef = useRef<ScrollView>(null);
  const currentPhoto = photos[currentIndex];

  function getPageLabel(index: number): string {
    return t('viewer.title', { number: index + 1, total: photos.length });
  }

  function scrollToPage(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <FullScreenModal title={getPageLabel(currentIndex)} onClose={onClose}>
      <View className="flex-1 justify-center">
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToPage(currentIndex)}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
        >
          {photos.map((photo, index) => (
            <View key={photo.id} className="grow" style={{ width }}>
              {/* Only the neighbours are decoded: each photo takes megabytes of memory. */}
              {Math.abs(index - currentIndex) <= 1 && (
                <PhotoPage photo={photo} label={getPageLabel(index)} onZoomChange={setIsZoomed} />
              )}
            </View>
          ))}
        </ScrollView>
        {!isZoomed && currentIndex > 0 && (
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            className="absolute left-2 bg-black/60"
            onPress={() => scrollToPage(currentIndex - 1)}
          />
        )}
        {!isZoomed && currentIndex < photos.length - 1 && (
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            className="absolute right-2 bg-black/60"
            onPress={() => scrollToPage(currentIndex + 1)}
          />
        )}
      </View>
      {currentPhoto && (
        <ScrollView className="max-h-[45%] flex-none" contentContainerClassName="p-4">
          <AttachmentControls key={currentPhoto.id} attachment={currentPhoto} {...actions} />
        </ScrollView>
      )}
    </FullScreenModal>
  );
}
