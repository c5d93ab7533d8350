import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useProfile } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { IconBadge } from '../../../ui/icon';
import { Illustration } from '../../../ui/illustrations/illustration';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { RowCard } from '../../../ui/row-card';
import { ScreenFrame } from '../../../ui/screen/screen-frame';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { Heading, Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { useSignOut } from '../../auth/use-sign-out';

export function SetupScreen(): ReactNode {
  const { email } = useProfile();
  const signOut = useSignOut();

  return (
    <ScreenFrame header={null}>
      <ScrollContent>
        <Column align="center" justify="center" gap="sm" style={{ flexGrow: 1, paddingVertical: spacing.xl }}>
          <Illustration name="truck" width={220} />
          <Heading variant="title" align="center">
            Welcome to Fleetbook
          </Heading>
          <Text tone="secondary" align="center">
            Set up a company, or join your team.
          </Text>
        </Column>
        <RowCard>
          <ListRow
            leading={<IconBadge icon={Building2} tone="accent" />}
            title="Create a company"
            subtitle="As a shipper or a carrier"
            onPress={() => router.push('/setup/company')}
          />
        </RowCard>
        <RowCard>
          <ListRow
            leading={<IconBadge icon={KeyRound} tone="accent" />}
            title="Join with an invite code"
            subtitle="As a driver or office staff"
            onPress={() => router.push('/setup/join')}
          />
        </RowCard>
        <Column gap="none" style={{ paddingTop: spacing.xxl }}>
          <Text variant="caption" tone="secondary" align="center">
            Signed in as {email}
          </Text>
          <Row wrap justify="center">
            <Button label="Sign out" variant="text" onPress={() => void signOut()} />
            <Button
              label="Delete account"
              variant="text"
              onPress={() => router.push('/setup/delete-account')}
            />
          </Row>
        </Column>
      </ScrollContent>
    </ScreenFrame>
  );
}
