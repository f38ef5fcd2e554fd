import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { TeamMemberScreen } from './screens/TeamMemberScreen';
import { TeamScreen } from './screens/TeamScreen';

export const teamRoutes = {
  InviteMember: InviteMemberScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
};
