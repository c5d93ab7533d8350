import { randomUUID } from 'node:crypto';

import { sessionSchema } from '@fleetbook/domain/auth/auth.schemas';
import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  createCompany,
  createInvite,
  joinCompany,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { registerPushToken } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { createOnboardingLink } from '@fleetbook/mobile/src/features/payments/payments.api';

import {
  addDriverRecord,
  addSlot,
  addTruck,
  buildCompanyInput,
  createClient,
} from '../support/server/factories';

/** The built server has no fixed code, so the user reads it from the email. */
async function signUp(deployment) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const post = (path, body, responseSchema) =>
    createClient(deployment).send({ method: 'POST', path, body, responseSchema });

  await post('/v1/sign-in-codes', { email }, emptyResponseSchema);
  const [code] = /\d{6}/.exec(deployment.smtp.emails.find(({ to }) => to.text === email).text);
  const { token } = await post('/v1/sessions', { email, code }, sessionSchema);

  const user = { ...createClient(deployment, token), server: deployment, token, email };
  await registerPushToken(user, { token: `ExponentPushToken[${email}]` });
  return user;
}

export async function signUpCompany(deployment, type) {
  const admin = await signUp(deployment);
  await createCompany(admin, buildCompanyInput({ type }));
  return admin;
}

/** A carrier that takes cards, with one published truck and one driver. */
export async function createFleet(deployment) {
  const carrier = await signUpCompany(deployment, 'carrier');
  const { url } = await createOnboardingLink(carrier);
  deployment.stripe.setCardPaymentsStatus(url.split('/').at(-1), 'active');

  const { id: driverId } = await addDriverRecord(carrier);
  const { code } = await createInvite(carrier, { role: 'driver', driverId });
  const driver = await signUp(deployment);
  await joinCompany(driver, { inviteCode: code, displayName: 'Marek Kowal' });

  return { carrier, driver, driverId, slot: await addSlot(carrier, await addTruck(carrier)) };
}
