import type { Member } from '@/domain/records';
import { useFeature, useIsOwner, useRecords } from '@/store/hooks';

/** The members whose schedules this user manages. Empty unless an owner has a team on Pro. */
export function useSchedulableMembers(): Member[] {
  const isOwner = useIsOwner();
  const hasMemberSchedules = useFeature('member_schedules');
  const members = useRecords('members').filter(({ active }) => active);
  return isOwner && hasMemberSchedules && members.length > 1 ? members : [];
}
