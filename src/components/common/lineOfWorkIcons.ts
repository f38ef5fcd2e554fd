import type { IconName } from '@/components/ui/Icon';
import type { LineOfWork } from '@/domain/records';

export const LINE_OF_WORK_ICONS: Record<LineOfWork, IconName> = {
  automotive: 'car-outline',
  electronics: 'phone-portrait-outline',
  equipment: 'construct-outline',
};
