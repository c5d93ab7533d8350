import { hasPermission } from '@fleetbook/domain/companies/permissions';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useSync } from '../../../sync/sync-provider';
import { useCompany, useMember } from '../../../sync/use-session';
import { ListRow } from '../../../ui/list-row';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { TabScreen } from '../../../ui/screen/tab-screen';
import { Section } from '../../../ui/section';
import { ProfileCard } from './profile-card';
import { SignOutSection } from './sign-out-section';

/** The shipper's tab. */
export function AccountTabScreen(): ReactNode {
  return (
    <TabScreen title="Account">
      <AccountContent />
    </TabScreen>
  );
}

/** The screen behind the avatar of a carrier or driver. */
export function AccountScreen(): ReactNode {
  return (
    <StackScreen title="Account">
      <AccountContent />
    </StackScreen>
  );
}

function AccountContent(): ReactNode {
  const { refetchResources } = useSync();

  return (
    <ScrollContent onRefresh={() => refetchResources(['profile'])}>
      <ProfileCard />
      <CompanySection />
      <Section title="App">
        <ListRow icon={Bell} title="Notifications" onPress={() => router.push('/account/notifications')} />
        <ListRow icon={BookOpen} title="Data credits" onPress={() => router.push('/account/credits')} />
      </Section>
      <SignOutSection />
      <Section>
        <ListRow
          icon={DoorOpen}
          title="Leave company"
          titleTone="danger"
          onPress={() => router.push('/account/leave')}
        />
        <ListRow
          icon={Trash2}
          title="Delete account"
          titleTone="danger"
          onPress={() => router.push('/account/delete')}
        />
      </Section>
    </ScrollContent>
  );
}

function CompanySection(): ReactNode {
  const member = useMember();
  const company = useCompany();
  const isAdmin = hasPermission(member, 'company.manage');
  const isCarrierOffice = hasPermission(member, 'fleet.manage');
  const needsIban = isAdmin && isCarrierOffice && company.iban === null;

  return (
    <Section title={company.name}>
      <ListRow
        icon={Building2}
        title="Company and billing"
        subtitle={needsIban ? 'Add an IBAN to be paid by transfer' : undefined}
        subtitleTone="warning"
        onPress={() => router.push('/account/company')}
      />
      {isAdmin && <ListRow icon={Users} title="Members" onPress={() => router.push('/account/members')} />}
      {hasPermission(member, 'deliveries.manage') && (
        <ListRow
          icon={Star}
          title="Your carriers"
          subtitle="Preferred and blocked"
          onPress={() => router.push('/carriers')}
        />
      )}
      {isCarrierOffice && (
        <ListRow
          icon={CreditCard}
          title="Card payments"
          onPress={() => router.push('/account/card-payments')}
        />
      )}
      {isCarrierOffice && (
        <ListRow
          icon={Navigation}
          title="I drive too"
          value={member.driverId === null ? 'Off' : 'On'}
          onPress={() => router.push('/account/driving')}
        />
      )}
    </Section>
  );
}
