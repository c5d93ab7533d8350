import { hasPermission } from '@fleetbook/domain/companies/permissions';
import type { CardAccount } from '@fleetbook/domain/payments/payments.schemas';
import { ONBOARDING_RETURN_URL } from '@fleetbook/domain/payments/return-urls';
import { useMutation } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { ErrorNotice } from '../../sync/components/error-notice';
import { QueryScreen } from '../../sync/components/query-screen';
import { useApiClient } from '../../sync/sync-provider';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useMember } from '../../sync/use-session';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { Section } from '../../ui/section';
import { createOnboardingLink } from './payments.api';
import { useCardAccount } from './payments.queries';
import { StatusHeader, type StatusHeaderProps } from './status-header';

const TITLE = 'Card payments';

const CONTENT_BY_STATUS: Record<CardAccount['status'], StatusHeaderProps & { actionLabel?: string }> = {
  notConfigured: {
    icon: Landmark,
    tone: 'neutral',
    title: 'Card payment is not set up',
    text: 'This Fleetbook service does not take cards. Shippers pay by bank transfer to the IBAN on your invoices.',
  },
  notStarted: {
    icon: CreditCard,
    tone: 'accent',
    title: 'Get paid by card',
    text: 'Stripe handles the payments. It asks for your company’s details, an ID and your bank account.',
    actionLabel: 'Set up card payments',
  },
  incomplete: {
    icon: ClipboardList,
    tone: 'warning',
    title: 'Stripe needs more details',
    text: 'Shippers can pay by card once the setup is finished. Until then they pay by bank transfer.',
    actionLabel: 'Continue setup',
  },
  inReview: {
    icon: Clock,
    tone: 'warning',
    title: 'Stripe is checking your details',
    text: 'There is nothing to do now. Until it is done, shippers pay by bank transfer.',
  },
  active: {
    icon: Check,
    tone: 'success',
    title: 'Card payments are on',
    text: 'Shippers can pay your invoices by card, or by bank transfer.',
  },
  rejected: {
    icon: Ban,
    tone: 'danger',
    title: 'Stripe cannot take cards for you',
    text: 'Your Stripe dashboard says why. Shippers can still pay by bank transfer.',
  },
};

export function CardPaymentsScreen(): ReactElement {
  const query = useCardAccount();
  return (
    <QueryScreen query={query} title={TITLE} subject="your card payments">
      {({ status }) => {
        const { actionLabel, ...headerProps } = CONTENT_BY_STATUS[status];
        return (
          <StackScreen
            title={TITLE}
            footer={actionLabel && <OnboardingButton label={actionLabel} onReturn={query.refetch} />}
          >
            <ScrollContent onRefresh={query.refetch}>
              <StatusHeader {...headerProps} />
              {status !== 'notConfigured' && status !== 'rejected' && <CardPaymentFacts />}
            </ScrollContent>
          </StackScreen>
        );
      }}
    </QueryScreen>
  );
}

function CardPaymentFacts(): ReactElement {
  return (
    <Section title="How it works">
      <ListRow
        icon={BadgeCheck}
        title="Marked as paid for you"
        subtitle="You are notified as soon as a shipper pays."
      />
      <ListRow
        icon={Landmark}
        title="Straight to your company"
        subtitle="Stripe pays out to your bank account."
      />
      <ListRow
        icon={Percent}
        title="Stripe’s fee only"
        subtitle="Fees, refunds and disputes are in your Stripe dashboard."
      />
    </Section>
  );
}

function OnboardingButton({
  label,
  onReturn,
}: {
  label: string;
  onReturn: () => Promise<unknown>;
}): ReactElement {
  const { links } = useDependencies();
  const client = useApiClient();
  const isAdmin = hasPermission(useMember(), 'company.manage');
  const offlineReason = useOfflineReason('set up card payments');

  const onboarding = useMutation({
    mutationFn: async () => {
      const { url } = await createOnboardingLink(client);
      await links.openBrowserSession(url, ONBOARDING_RETURN_URL);
      await onReturn();
    },
  });

  return (
    <Column gap="sm">
      <ErrorNotice error={onboarding.error} />
      <Button
        label={label}
        onPress={onboarding.mutate}
        isLoading={onboarding.isPending}
        disabledReason={isAdmin ? offlineReason : 'Only an admin of your company can do this.'}
      />
    </Column>
  );
}
