import type { ReactNode } from 'react';

import { ChecklistEditor } from '@/features/checklists/components/ChecklistEditor';

import type { Editor } from '../Editor';
import { useDraftField } from '../hooks/useDraft';

export function DraftChecklist({ editor }: { editor: Editor }): ReactNode {
  const entries = useDraftField(editor, 'checklist');

  return (
    <ChecklistEditor
      entries={entries}
      onChange={(checklist) => editor.editDetails({ checklist })}
    />
  );
}
