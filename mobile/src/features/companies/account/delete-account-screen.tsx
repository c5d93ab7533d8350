import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useProfile } from '../../../sync/use-session';
import { useDeleteAccount } from '../account.queries';
import { type Consequence, ConsequencesScreen } from './consequences-screen';
import { useDepartureConsequences } from './use-departure-consequences';

export function DeleteMemberAccountScreen(): ReactNode {
  return <DeleteAccountScreen departureConsequences={useDepartureConsequences()} />;
}

/** Without `departureConsequences`, the screen of a user who belongs to no company. */
export function DeleteAccountScreen({
  departureConsequences = [],
}: {
  departureConsequences?: Consequence[];
}): ReactNode {
  const { member } = useProfile();
  const deleteAccount = useDeleteAccount();
  const erasedData = member?.driverId ? 'name, email, phone and licence number' : 'name and email';

  return (
    <ConsequencesScreen
      action="Delete account"
      question="Delete your account?"
      mutation={deleteAccount}
      consequences={[
        {
          icon: Eraser,
          tone: 'danger',
          title: 'Your personal data is erased',
          text: `Your ${erasedData} are removed, and you are signed out on every phone.`,
        },
        ...departureConsequences,
        {
          icon: ReceiptText,
          title: 'Business records stay',
          text: 'The companies that you worked with keep their deliveries and issued invoices.',
        },
      ]}
    />
  );
}
