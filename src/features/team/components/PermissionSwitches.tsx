import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PERMISSIONS } from '@/domain/permissions';
import type { Permission } from '@/domain/records';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useFeature } from '@/store/hooks';

interface PermissionSwitchesProps {
  value: readonly Permission[];
  onChange: (permissions: Permission[]) => void;
  disabled: boolean;
}

/** Removing a permission needs the plan's feature. Granting one works on every plan. */
export function PermissionSwitches({
  value,
  onChange,
  disabled,
}: PermissionSwitchesProps): ReactNode {
  const { t } = useTranslation('team');
  const canRestrict = useFeature('permissions');

  return (
    <Section title={t('permissions.title')}>
      <FeatureGate feature="permissions" compact />
      <ListCard>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            title={t(`permissions.${permission}.title`)}
            subtitle={t(`permissions.${permission}.description`)}
            value={value.includes(permission)}
            disabled={disabled || (!canRestrict && value.includes(permission))}
            onChange={(isGranted) =>
              onChange(
                isGranted ? [...value, permission] : value.filter((other) => other !== permission),
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
