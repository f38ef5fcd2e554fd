import { t } from 'i18next';

import type { Membership } from './accountApi';

/** A business name is optional, so an unnamed workspace is called by its owner. */
export function formatWorkspaceName({
  workspaceName,
  ownerName,
}: Pick<Membership, 'workspaceName' | 'ownerName'>): string {
  return workspaceName || t('account:workspaces.unnamed', { ownerName });
}
