import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useMember, useProfile } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text, useIsTextLarge } from '../../../ui/text';
import { describeRole } from '../company-labels';

export function ProfileCard(): ReactNode {
  const { email } = useProfile();
  const member = useMember();
  const isTextLarge = useIsTextLarge();

  return (
    <Card onPress={() => router.push('/account/profile')}>
      <Row gap="md">
        {!isTextLarge && <Avatar name={member.displayName} size="large" />}
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={isTextLarge ? 4 : 2}>
            {member.displayName}
          </Text>
          <Text variant="caption">{describeRole(member)}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={isTextLarge ? 2 : 1}>
            {email}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
