import type { Invite } from '@fleetbook/domain/companies/companies.schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useCompany } from '../../../sync/use-session';
import { Card } from '../../../ui/card';
import { CopyAndShareButtons } from '../../../ui/copy-and-share-buttons';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconText } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { ROLE_LABELS } from '../company-labels';
import { createInviteMessage, formatInviteCode } from './invite-message';

export function getInviteTitle({ driverName, role }: Invite): string {
  return driverName === null ? `${ROLE_LABELS[role]} invite` : `Invite for ${driverName}`;
}

export function InviteCode({ invite, variant }: { invite: Invite; variant: 'surface' | 'muted' }): ReactNode {
  const formatter = useFormatter();

  return (
    <>
      <Card variant={variant}>
        <Column align="center" gap="xs" style={{ paddingVertical: spacing.md }}>
          <Text
            testID="invite-code"
            variant="amount"
            align="center"
            selectable
            aria-label={`Invite code ${invite.code.split('').join(' ')}`}
            maxFontSizeMultiplier={1.3}
          >
            {formatInviteCode(invite.code)}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            Works once, until {formatter.formatDayTime(invite.expiresAt)}
          </Text>
        </Column>
      </Card>
      <Column gap="sm" style={{ padding: spacing.xs }}>
        <IconText
          icon={Smartphone}
          text="They sign in to Fleetbook, choose “Join with an invite code” and enter it."
        />
        <IconText
          icon={ShieldCheck}
          text="Anyone who has the code can use it, so send it to one person only."
        />
      </Column>
    </>
  );
}

export function InviteActions({ invite }: { invite: Invite }): ReactNode {
  const formatter = useFormatter();
  const message = createInviteMessage(
    useCompany().name,
    invite.code,
    formatter.formatDayTime(invite.expiresAt),
  );

  return (
    <CopyAndShareButtons
      copyText={invite.code}
      copyAnnouncement="Code copied"
      shareText={message}
      shareLabel="Share invite"
    />
  );
}
