import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/ui/choice';
import { useRecords } from '@/store/hooks';

/** The values that an order's `stageId` can take. */
export function useStageOptions(): ChoiceOption<string | null>[] {
  const { t } = useTranslation('stages');
  const stages = useRecords('stages');

  return [
    ...stages.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('none') },
  ];
}
