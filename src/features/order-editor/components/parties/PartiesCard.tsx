import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { useRecordsBy } from '@/store/hooks';

import { AssetField } from './AssetField';
import { AssigneeField } from './AssigneeField';
import { CustomerField } from './CustomerField';
import type { Editor } from '../../Editor';

export function PartiesCard({ editor }: { editor: Editor }): ReactNode {
  const members = useRecordsBy('members', 'active', true);

  return (
    <ListCard>
      <CustomerField editor={editor} />
      <AssetField editor={editor} />
      {members.length > 1 && <AssigneeField editor={editor} members={members} />}
    </ListCard>
  );
}
