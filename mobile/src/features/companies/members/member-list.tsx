import type { ListedMember } from '@fleetbook/domain/companies/companies.schemas';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { useMember } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { RowCard, RowCardSkeleton } from '../../../ui/row-card';
import { Text } from '../../../ui/text';
import { useMembers } from '../companies.queries';
import { describeRole } from '../company-labels';
import { MemberSheet } from './member-sheet';

export function MemberList(): ReactNode {
  const { uid } = useMember();
  const members = useMembers();
  const [openMember, setOpenMember] = useState<ListedMember | null>(null);

  return (
    <>
      <QueryList
        query={members}
        subject="the members"
        skeleton={<RowCardSkeleton />}
        empty={null}
        estimatedItemHeight={92}
        renderItem={(member) => (
          <RowCard>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.uid === uid ? `${member.displayName} (you)` : member.displayName}
              subtitle={describeRole(member)}
              subtitleTone="primary"
              onPress={() => setOpenMember(member)}
            >
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {member.email}
              </Text>
            </ListRow>
          </RowCard>
        )}
      />
      {openMember && <MemberSheet member={openMember} onClose={() => setOpenMember(null)} />}
    </>
  );
}
