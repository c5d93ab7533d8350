import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type {
  CardAccount,
  OnboardingLink,
  PaymentOptions,
} from '@fleetbook/domain/payments/payments.schemas';

import type { RequestContext } from '../../context';
import { getCompany } from '../companies/companies.queries';
import { getInvoice } from '../invoices/invoices.service';
import { callGateway, findCarrierAccount } from './gateway-access';
import { findGatewayAccountId, insertGatewayAccount } from './payments.queries';

export const ONBOARDING_RETURN_PATH = '/v1/card-account/return';

export async function getPaymentOptions(context: RequestContext, invoiceId: string): Promise<PaymentOptions> {
  const { carrierId } = await getInvoice(context, invoiceId);
  const account = await findCarrierAccount(context, carrierId);
  return { acceptsCards: account?.status === 'active' };
}

export async function getCardAccount(context: RequestContext): Promise<CardAccount> {
  requirePermission(context.member, 'invoices.manage');
  if (context.paymentGateway === null) return { status: 'notConfigured' };

  const account = await findCarrierAccount(context, context.member.companyId);
  return { status: account?.status ?? 'notStarted' };
}

export async function createOnboardingLink(context: RequestContext): Promise<OnboardingLink> {
  const { database, member, settings } = context;
  requirePermission(member, 'invoices.manage');
  requirePermission(member, 'company.manage');

  const accountId =
    (await findGatewayAccountId(database, member.companyId)) ?? (await createAccount(context));
  const returnUrl = `${settings.publicUrl}${ONBOARDING_RETURN_PATH}`;
  return { url: await callGateway(context, (gateway) => gateway.createOnboardingUrl(accountId, returnUrl)) };
}

async function createAccount(context: RequestContext): Promise<string> {
  const company = await getCompany(context.database, context.member.companyId);
  const accountId = await callGateway(context, (gateway) =>
    gateway.createAccount(company, context.session.email),
  );
  return insertGatewayAccount(context.database, company.id, accountId);
}
