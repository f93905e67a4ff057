import { AcceptInviteScreen } from './screens/AcceptInviteScreen';
import { JoinPropertyScreen } from './screens/JoinPropertyScreen';
import { NewInviteScreen } from './screens/NewInviteScreen';
import { TeamScreen } from './screens/TeamScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

/** Part of every stack, so that an invite opens with or without a session or a property. */
export const joinRoutes = [
  { name: 'JoinProperty', component: JoinPropertyScreen },
  { name: 'AcceptInvite', component: AcceptInviteScreen, path: 'invites/:inviteCode' },
];

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, path: 'team', permission: 'manage_team' },
  {
    name: 'NewInvite',
    component: NewInviteScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_team',
  },
  ...joinRoutes,
];
