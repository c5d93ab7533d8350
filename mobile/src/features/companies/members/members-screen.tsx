import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { InviteList } from './invite-list';
import { MemberList } from './member-list';

const LIST_OPTIONS = [
  { value: 'members', label: 'People' },
  { value: 'invites', label: 'Open invites' },
] as const;

export function MembersScreen(): ReactNode {
  const [list, setList] = useState<'members' | 'invites'>('members');

  return (
    <StackScreen
      title="Members"
      toolbar={<SegmentedControl label="List" options={LIST_OPTIONS} value={list} onChange={setList} />}
      footer={
        <Button
          label="Invite a member"
          icon={UserPlus}
          onPress={() => router.push('/account/members/invite')}
        />
      }
    >
      {list === 'members' ? <MemberList /> : <InviteList />}
    </StackScreen>
  );
}
