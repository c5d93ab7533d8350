import { ApiError } from '@fleetbook/domain/common/errors';
import type { ChargeRequest, ChargeState, PaymentGateway } from '@fleetbook/server/ports/payment-gateway';

import { TEST_CARDS } from './test-cards';

const CANCELLED: ChargeState = { status: 'failed', failureReason: 'cancelled' };

interface FakeCharge extends ChargeRequest {
  state: ChargeState;
  returnUrl?: string;
}

export interface FakePaymentGateway extends PaymentGateway {
  /** By `processorId`. */
  charges: Map<string, FakeCharge>;
  /** Plays the payer's answer on the bank's page. */
  answerConfirmation: (processorId: string, isApproved: boolean) => void;
}

function getSucceededState({ amount, currency }: FakeCharge): ChargeState {
  return { status: 'succeeded', amount, currency };
}

/** Treats every carrier as onboarded. `getServerUrl` returns the address that serves the fake bank page. */
export function createFakePaymentGateway(getServerUrl: () => string): FakePaymentGateway {
  const charges = new Map<string, FakeCharge>();

  function decideState(charge: FakeCharge, processorId: string, cardNumber: string): ChargeState {
    switch (cardNumber) {
      case TEST_CARDS.accepted.number:
      case TEST_CARDS.timeout.number:
        return getSucceededState(charge);
      case TEST_CARDS.confirmation.number:
        return { status: 'needsConfirmation', confirmationUrl: `${getServerUrl()}/dev/bank/${processorId}` };
      case TEST_CARDS.insufficientFunds.number:
        return { status: 'failed', failureReason: 'insufficientFunds' };
      default:
        return { status: 'failed', failureReason: 'declined' };
    }
  }

  return {
    charges,
    findAccount: async (accountId = 'acct_fake') => ({ id: accountId, status: 'active' }),
    createAccount: async (company) => `acct_fake_${company.id}`,
    createOnboardingUrl: async (_accountId, returnUrl) => returnUrl,

    async createCharge(request) {
      const processorId = `fake_${request.paymentId}`;
      charges.set(processorId, { ...request, state: { status: 'created' } });
      return { status: 'created', processorId };
    },

    async submitCard({ processorId }, card, returnUrl) {
      const charge = charges.get(processorId);
      if (charge?.state.status !== 'created') throw new Error(`Charge ${processorId} does not accept a card`);

      charge.returnUrl = returnUrl;
      charge.state = decideState(charge, processorId, card.number);
      if (card.number === TEST_CARDS.timeout.number) throw new Error('The fake gateway timed out');
      return charge.state;
    },

    // A restart of the dev server loses the charges.
    getCharge: async ({ processorId }) => charges.get(processorId)?.state ?? CANCELLED,

    async cancelCharge({ processorId }) {
      const charge = charges.get(processorId);
      if (charge && charge.state.status !== 'succeeded') charge.state = CANCELLED;
      return charge?.state ?? CANCELLED;
    },

    verifyWebhook() {
      throw new ApiError('invalid-signature', 'The fake gateway sends no webhooks');
    },

    answerConfirmation(processorId, isApproved) {
      const charge = charges.get(processorId);
      if (charge?.state.status !== 'needsConfirmation') return;
      charge.state = isApproved
        ? getSucceededState(charge)
        : { status: 'failed', failureReason: 'confirmationFailed' };
    },
  };
}
