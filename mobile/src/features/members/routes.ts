import { route } from '@/navigation';

import { InviteEditor, MemberEditor } from './MemberEditors';
import { MembersScreen } from './MembersScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Members: undefined;
    Invite: undefined;
    Member: { memberId: string };
  }
}

export const memberRoutes = [
  route('Members', MembersScreen, { title: 'Members', path: 'members' }),
  route('Invite', InviteEditor, {
    title: 'Invite',
    path: 'invite',
    over: 'settings/members',
    presentation: 'modal',
  }),
  route('Member', MemberEditor, {
    title: 'Member',
    path: 'edit-member/:memberId',
    over: 'settings/members',
    presentation: 'modal',
  }),
];
