import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ChoiceProps } from '@/components/ui/choice';
import type { Member } from '@/domain/records';

import { getMemberName } from '../../appointmentSummary';
import { CALENDAR_VIEWS, type CalendarView } from '../../calendar';

type SelectorProps<Value> = Pick<ChoiceProps<Value>, 'value' | 'onChange'>;

export function ViewSelector(props: SelectorProps<CalendarView>): ReactNode {
  const { t } = useTranslation('schedule');
  const options = CALENDAR_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));

  return (
    <View className="px-4">
      <SegmentedControl label={t('views.label')} options={options} {...props} />
    </View>
  );
}

export function MemberFilter({
  members,
  ...props
}: SelectorProps<string | null> & { members: Member[] }): ReactNode {
  const { t } = useTranslation('schedule');
  if (members.length === 0) return null;
  const options = [
    { value: null, label: t('everyone'), icon: 'people-outline' as const },
    ...members.map((member) => ({ value: member.id, label: getMemberName(member) })),
  ];
  return <ChipGroup scrollable label={t('form.member')} options={options} {...props} />;
}
