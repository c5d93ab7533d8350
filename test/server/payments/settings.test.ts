import { parseEnvironment } from '@fleetbook/server/environment';
import { expect, test } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/fleetbook',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'fleetbook@example.com',
  PUBLIC_URL: 'https://fleetbook.example',
};

test.each([
  [{ STRIPE_SECRET_KEY: 'sk_test_1' }, 'STRIPE_WEBHOOK_SECRET is not set'],
  [{ STRIPE_WEBHOOK_SECRET: 'whsec_1' }, 'STRIPE_SECRET_KEY is not set'],
  [{ STRIPE_SECRET_KEY: 'pk_test_1', STRIPE_WEBHOOK_SECRET: 'whsec_1' }, 'must start with sk_ or rk_'],
])('refuses the Stripe settings %j', (settings, expectedMessage) => {
  expect(() => parseEnvironment({ ...REQUIRED_SETTINGS, ...settings })).toThrow(expectedMessage);
});
