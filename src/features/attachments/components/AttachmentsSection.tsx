import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { showErrorToast } from '@/components/common/showErrorToast';
import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useSheetState } from '@/components/ui/useSheetState';
import type { SourceFile } from '@/store/storage/LocalFiles';
import { useTheme } from '@/theme/ThemeProvider';

import { AddAttachmentSheet } from './AddAttachmentSheet';
import { AttachmentControls } from './AttachmentControls';
import { FileRow, PhotoTile, TILE_CLASS_NAME } from './AttachmentPreviews';
import { PhotoViewer } from './PhotoViewer';
import { isPhoto, type AttachmentActions, type DisplayedAttachment } from '../attachment';

interface AttachmentsSectionProps extends AttachmentActions {
  attachments: readonly DisplayedAttachment[];
  onAdd: (file: SourceFile) => Promise<unknown>;
}

/** An order's photos as a strip, and its other files as rows. */
export function AttachmentsSection({
  attachments,
  onAdd,
  onSetInternal,
  onRemove,
}: AttachmentsSectionProps): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { colors } = useTheme();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const details = useSheetState<string>();

  const photos = attachments.filter(isPhoto);
  const files = attachments.filter((attachment) => !isPhoto(attachment));
  const openPhotoIndex = photos.findIndex(({ id }) => id === details.value);
  const openFile = files.find(({ id }) => id === details.value);
  const actions: AttachmentActions = {
    onSetInternal,
    onRemove(id) {
      details.close();
      onRemove(id);
    },
  };

  async function addFile(source: SourceFile): Promise<void> {
    setPendingCount((count) => count + 1);
    await onAdd(source).catch(showErrorToast);
    setPendingCount((count) => count - 1);
  }

  return (
    <Section title={t('title')}>
      <ListCard>
        {photos.length + pendingCount === 0 ? (
          <AddRow
            icon="camera-outline"
            label={t('add.title')}
            onPress={() => setIsAddSheetOpen(true)}
          />
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 p-3"
          >
            <Touchable
              aria-label={t('add.title')}
              className={`border border-dashed border-primary-text bg-primary-fill ${TILE_CLASS_NAME}`}
              onPress={() => setIsAddSheetOpen(true)}
            >
              <Icon name="add" size={28} color="primary-text" />
            </Touchable>
            {pendingCount > 0 && (
              <View className={`bg-neutral-fill ${TILE_CLASS_NAME}`}>
                <ActivityIndicator
                  accessibilityLabel={t('common:states.loading')}
                  color={colors.neutral}
                />
              </View>
            )}
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.id}
                attachment={photo}
                number={index + 1}
                onPress={() => details.open(photo.id)}
              />
            ))}
          </ScrollView>
        )}
        {files.map((file) => (
          <FileRow key={file.id} attachment={file} onPress={() => details.open(file.id)} />
        ))}
      </ListCard>

      <AddAttachmentSheet
        visible={isAddSheetOpen}
        onAdd={(sources) => sources.forEach(addFile)}
        onClose={() => setIsAddSheetOpen(false)}
      />
      <Sheet
        visible={details.visible && Boolean(openFile)}
        title={openFile?.name || t('file')}
        onClose={details.close}
      >
        {openFile && <AttachmentControls attachment={openFile} {...actions} />}
      </Sheet>
      {details.visible && openPhotoIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openPhotoIndex}
          onClose={details.close}
          {...actions}
        />
      )}
    </Section>
  );
}
