import { type Invite, INVITE_LIFETIME_DAYS } from '@fleetbook/domain/companies/companies.schemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { EmptyState } from '../../../ui/empty-state';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { RowCard, RowCardSkeleton } from '../../../ui/row-card';
import { useOpenInvites } from '../companies.queries';
import { getInviteTitle } from './invite-code';
import { InviteCodeSheet } from './invite-code-sheet';
import { formatInviteCode } from './invite-message';

export function InviteList(): ReactNode {
  const invites = useOpenInvites();
  const formatter = useFormatter();
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);

  return (
    <>
      <QueryList
        query={invites}
        subject="the invites"
        skeleton={<RowCardSkeleton />}
        empty={
          <EmptyState
            illustration="people"
            title="No open invites"
            text={`A code stays here for ${INVITE_LIFETIME_DAYS} days, or until someone joins with it.`}
          />
        }
        estimatedItemHeight={76}
        renderItem={(invite) => (
          <RowCard>
            <ListRow
              leading={<IconBadge icon={KeyRound} />}
              title={getInviteTitle(invite)}
              subtitle={`${formatInviteCode(invite.code)} · until ${formatter.formatDay(invite.expiresAt)}`}
              onPress={() => setOpenInvite(invite)}
            />
          </RowCard>
        )}
      />
      {openInvite && <InviteCodeSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
    </>
  );
}
