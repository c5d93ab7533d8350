import type { CompanyType } from '@fleetbook/domain/companies/companies.schemas';
import { hasPermission } from '@fleetbook/domain/companies/permissions';
import Building2 from 'lucide-react-native/icons/building-2';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Truck from 'lucide-react-native/icons/truck';

import { useCompany, useMember } from '../../../sync/use-session';
import { useFormatter } from '../../../ui/format/use-formatter';
import { countEntries } from '../../trips/unsent-updates';
import { useOutboxState } from '../../trips/use-trip-recorder';
import { useMembers } from '../companies.queries';
import type { Consequence } from './consequences-screen';

const CLOSURE_TEXT: Record<CompanyType, string> = {
  shipper:
    'Its requests and upcoming bookings are cancelled. Download your invoices first: unpaid ones are still due.',
  carrier:
    'Its trucks are no longer offered, requests are declined and upcoming jobs are cancelled. Download your invoices first.',
};

/** What follows for the company when this member leaves it or deletes the account. */
export function useDepartureConsequences(): Consequence[] {
  const member = useMember();
  const company = useCompany();
  const formatter = useFormatter();
  const unsentCount = countEntries(useOutboxState().groups);
  // Only an admin can be a company's last member.
  const isAdmin = hasPermission(member, 'company.manage');
  const memberCount = useMembers({ enabled: isAdmin }).data?.length;
  const consequences: Consequence[] = [];

  if (isAdmin && (memberCount === undefined || memberCount === 1)) {
    const title =
      memberCount === 1 ? `${company.name} closes` : `${company.name} closes if you are its only member`;
    consequences.push({ icon: Building2, tone: 'danger', title, text: CLOSURE_TEXT[company.type] });
  } else if (member.driverId !== null) {
    consequences.push({
      icon: Truck,
      title: 'Your jobs need another driver',
      text: 'Upcoming jobs go back to the office. A trip in progress must end first.',
    });
  }
  if (unsentCount > 0) {
    consequences.push({
      icon: CloudOff,
      tone: 'warning',
      title: formatter.formatCount(unsentCount, 'unsent update'),
      text: 'What is still on this phone will never reach your office.',
    });
  }
  return consequences;
}
