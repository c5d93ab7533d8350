import DoorOpen from 'lucide-react-native/icons/door-open';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import { useCompany } from '../../../sync/use-session';
import { useLeaveCompany } from '../account.queries';
import { ConsequencesScreen } from './consequences-screen';
import { useDepartureConsequences } from './use-departure-consequences';

export function LeaveCompanyScreen(): ReactNode {
  const { name } = useCompany();
  const leaveCompany = useLeaveCompany();
  const departureConsequences = useDepartureConsequences();

  return (
    <ConsequencesScreen
      action="Leave company"
      question={`Leave ${name}?`}
      mutation={leaveCompany}
      consequences={[
        {
          icon: DoorOpen,
          tone: 'danger',
          title: 'You lose access at once',
          text: `You no longer see anything of ${name} or get its notifications.`,
        },
        ...departureConsequences,
        {
          icon: UserCheck,
          title: 'Your account stays',
          text: 'You can join another company with an invite code, or create your own.',
        },
      ]}
    />
  );
}
