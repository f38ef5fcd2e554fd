import { parsePixKey } from '@/domain/pixKey';
import type { Workspace } from '@/domain/records';

import { StoreError } from '../StoreError';
import { type Reducer, requireOwner } from './context';
import { normalizeContact } from './customers';
import { saveRecord } from './saveRecord';

type PixFields = Pick<Workspace, 'pixKey' | 'pixKeyType'>;

function normalizePixFields({ pixKey, pixKeyType }: PixFields): PixFields {
  if (!pixKey) return { pixKey: null, pixKeyType: null };

  const parsedKey = pixKeyType && parsePixKey(pixKey, pixKeyType);
  if (!parsedKey) throw new StoreError('validation_error', `pixKey is not of type ${pixKeyType}.`);
  return { pixKey: parsedKey, pixKeyType };
}

export const updateWorkspace: Reducer<'updateWorkspace'> = (context, { patch }) => {
  requireOwner(context);
  const workspace = { ...context.workspace, ...patch };
  saveRecord(context, 'workspaces', {
    ...workspace,
    ...normalizeContact(workspace, workspace.currency),
    ...normalizePixFields(workspace),
  });
};

export const removeLogo: Reducer<'removeLogo'> = (context) => {
  requireOwner(context);
  saveRecord(context, 'workspaces', { id: context.workspace.id, logoUrl: null });
};
