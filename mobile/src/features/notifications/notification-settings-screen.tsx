import type { NotificationPreferences } from '@fleetbook/domain/notifications/notifications.schemas';
import BellIcon from 'lucide-react-native/icons/bell';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { QueryScreen } from '../../sync/components/query-screen';
import { getErrorMessage } from '../../sync/describe-error';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useMember } from '../../sync/use-session';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Section } from '../../ui/section';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { radii } from '../../ui/tokens';
import { listCategories } from './notification-categories';
import { useNotificationPreferences, useUpdateNotificationPreferences } from './notifications.queries';
import { usePushPermission } from './use-push-permission';

const TITLE = 'Notifications';

const CHANNELS = [
  { channel: 'push', label: 'Push', icon: BellIcon },
  { channel: 'email', label: 'Email', icon: MailIcon },
] as const;

export function NotificationSettingsScreen(): ReactNode {
  return (
    <QueryScreen
      query={useNotificationPreferences()}
      title={TITLE}
      subject="your notification settings"
      skeleton={<SettingsSkeleton />}
    >
      {(preferences) => <NotificationSettings savedPreferences={preferences} />}
    </QueryScreen>
  );
}

function NotificationSettings({
  savedPreferences,
}: {
  savedPreferences: NotificationPreferences;
}): ReactNode {
  const { links } = useDependencies();
  const member = useMember();
  const toast = useToast();
  const permission = usePushPermission();
  const offlineReason = useOfflineReason('change these settings');
  const update = useUpdateNotificationPreferences();

  const preferences = update.isPending ? update.variables : savedPreferences;
  const { categories } = preferences;
  const isDisabled = offlineReason !== undefined;
  const savePreferences = (changes: Partial<NotificationPreferences>): void =>
    update.mutate(
      { ...preferences, ...changes },
      { onError: (error) => toast.showError(getErrorMessage(error)) },
    );

  return (
    <StackScreen title={TITLE}>
      <ScrollContent>
        {permission === 'denied' && (
          <Notice
            tone="warning"
            title="Notifications are off on this phone"
            text="Turn them on to hear about changes while Fleetbook is closed."
            action={{ label: 'Open Settings', onPress: () => void links.openSettings() }}
          />
        )}
        {isDisabled && (
          <Text variant="caption" tone="secondary">
            {offlineReason}
          </Text>
        )}
        {listCategories(member.role).map(({ id, name, description }) => (
          <Section key={id} title={name} footnote={description}>
            {CHANNELS.map(({ channel, label, icon }) => (
              <SwitchRow
                key={channel}
                title={label}
                icon={icon}
                accessibilityLabel={`${name}: ${label}`}
                isOn={categories[id][channel]}
                isDisabled={isDisabled}
                onChange={(isOn) =>
                  savePreferences({
                    categories: { ...categories, [id]: { ...categories[id], [channel]: isOn } },
                  })
                }
              />
            ))}
          </Section>
        ))}
        {member.companyType === 'shipper' && (
          <Section title="Which deliveries">
            <SwitchRow
              title="Only my deliveries"
              subtitle="Skip the ones that colleagues created"
              isOn={preferences.ownDeliveriesOnly}
              isDisabled={isDisabled}
              onChange={(ownDeliveriesOnly) => savePreferences({ ownDeliveriesOnly })}
            />
          </Section>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

function SettingsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={90} />
      <SkeletonBlock height={120} radius={radii.card} />
      <SkeletonBlock width={90} />
      <SkeletonBlock height={120} radius={radii.card} />
    </Skeleton>
  );
}
