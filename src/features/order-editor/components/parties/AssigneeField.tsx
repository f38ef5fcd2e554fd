import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Member } from '@/domain/records';
import { useRecord } from '@/store/hooks';

import { PartyRow } from './PartyRow';
import type { Editor } from '../../Editor';
import { useDraftField } from '../../hooks/useDraft';

interface AssigneeFieldProps {
  editor: Editor;
  members: readonly Member[];
}

export function AssigneeField({ editor, members }: AssigneeFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const assigneeId = useDraftField(editor, 'assigneeId');
  const assignee = useRecord('members', assigneeId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PartyRow
        icon="build-outline"
        label={t('assignee.label')}
        value={assignee && (assignee.name || assignee.email)}
        placeholder={t('assignee.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('assignee.label')} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={t('assignee.label')}
          options={[
            ...members.map(({ id, name, email }) => ({ value: id, label: name || email })),
            { value: null, label: t('assignee.none') },
          ]}
          value={assigneeId}
          onChange={(memberId) => {
            setIsOpen(false);
            editor.editDetails({ assigneeId: memberId });
          }}
        />
      </Sheet>
    </>
  );
}
