import { useTranslation } from 'react-i18next';

import type { ChecklistTemplate } from '@/domain/records';
import { useWorkspace } from '@/store/hooks';

import { parseChecklistItems } from '../checklist';

/** The inspection checklist of the workspace's line of work. Every plan has it. */
export function useBuiltInTemplate(): Pick<ChecklistTemplate, 'name' | 'items'> {
  const { t } = useTranslation('checklists');
  const { lineOfWork } = useWorkspace();
  return {
    name: t(`builtIn.${lineOfWork}.name`),
    items: parseChecklistItems(t(`builtIn.${lineOfWork}.items`)),
  };
}
