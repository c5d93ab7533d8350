import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useMember, useProfile } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { describeRole } from '../company-labels';

export function ProfileCard(): ReactNode {
  const { email } = useProfile();
  const member = useMember();

  return (
    <Card onPress={() => router.push('/account/profile')}>
      <Row gap="md">
        <Avatar name={member.displayName} size="large" />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {member.displayName}
          </Text>
          <Text variant="caption">{describeRole(member)}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
