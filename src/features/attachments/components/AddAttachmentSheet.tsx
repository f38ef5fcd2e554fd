import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SourceFile } from '@/store/storage/LocalFiles';

import { FullScreenModal } from './FullScreenModal';
import { Viewfinder } from './Viewfinder';
import { pickDocuments, pickPhotos } from '../pickFiles';

interface JobCameraProps {
  onAddPhotos: (uris: string[]) => void;
  onClose: () => void;
}

/** Stays open after each photo, for a walk around the job. */
function JobCamera({ onAddPhotos, onClose }: JobCameraProps): ReactNode {
  const { t } = useTranslation('attachments');
  const [photoCount, setPhotoCount] = useState(0);

  return (
    <FullScreenModal title={t('camera.title')} onClose={onClose}>
      <Viewfinder
        multiple
        onTakePhoto={(uri) => {
          setPhotoCount(photoCount + 1);
          onAddPhotos([uri]);
        }}
        onPickPhotos={(uris) => {
          onAddPhotos(uris);
          onClose();
        }}
      >
        {photoCount > 0 && (
          <Button
            label={t('camera.done', { count: photoCount })}
            icon="checkmark"
            className="mx-4 mb-4 mt-auto self-center"
            onPress={onClose}
          />
        )}
      </Viewfinder>
    </FullScreenModal>
  );
}

interface AddAttachmentSheetProps {
  visible: boolean;
  onAdd: (files: SourceFile[]) => void;
  onClose: () => void;
}

export function AddAttachmentSheet({
  visible,
  onAdd,
  onClose,
}: AddAttachmentSheetProps): ReactNode {
  const { t } = useTranslation('attachments');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function addPhotos(uris: string[]): void {
    onAdd(uris.map((uri) => ({ uri, mime: 'image/jpeg' })));
  }

  const sources = [
    { name: 'camera', icon: 'camera-outline', open: async () => setIsCameraOpen(true) },
    {
      name: 'gallery',
      icon: 'images-outline',
      open: () => pickPhotos({ multiple: true }).then(addPhotos),
    },
    { name: 'file', icon: 'document-outline', open: () => pickDocuments().then(onAdd) },
  ] as const;

  return (
    <>
      <Sheet visible={visible} title={t('add.title')} onClose={onClose}>
        <ListCard>
          {sources.map(({ name, icon, open }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`add.${name}`)}
              onPress={() => {
                onClose();
                open().catch(showErrorToast);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
      {isCameraOpen && <JobCamera onAddPhotos={addPhotos} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}
