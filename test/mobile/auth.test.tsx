import { randomUUID } from 'node:crypto';

import { ApiError } from '@fleetbook/domain/common/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAuthService } from '../../dev/fakes/mobile/fake-auth-service';
import { createFakeNetwork } from '../../dev/fakes/mobile/fake-network';
import { FIXED_SIGN_IN_CODE } from '../../dev/fakes/server/fixed-code-generator';
import { renderApp } from '../support/mobile/render-app';
import { fillField, goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createShipper } from '../support/server/factories';

async function submitEmail(email = `${randomUUID()}@example.com`) {
  await fillField('Email', email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(code) {
  await fillField('Sign-in code', code);
}

test('takes a new user to company setup on the last digit of the code', async () => {
  const app = await renderApp();
  await submitEmail();

  await enterCode(FIXED_SIGN_IN_CODE);

  await app.waitForPathname('/setup');
});

test('signs in a member who types the email with capitals and spaces', async () => {
  const shipper = await createShipper(server);
  const app = await renderApp();
  await submitEmail(` ${shipper.email.toUpperCase()} `);

  await enterCode(FIXED_SIGN_IN_CODE);

  await app.waitForPathname('/deliveries');
});

test('accepts a code pasted with a space', async () => {
  const app = await renderApp();
  await submitEmail();

  await enterCode('123 456');

  await app.waitForPathname('/setup');
});

test('explains a malformed email', async () => {
  await renderApp();

  await submitEmail('ewa@');

  expect(await screen.findByText('Enter an email address, such as name@company.com')).toBeOnTheScreen();
});

test('empties the boxes and explains a wrong code', async () => {
  await renderApp();
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('reports that sign-in is unavailable while offline', async () => {
  const app = await renderApp();
  goOffline(app);

  await submitEmail();

  expect(await screen.findByText('Sign-in unavailable, retry')).toBeOnTheScreen();
});

test('retries the entered code after a lost connection', async () => {
  const app = await renderApp();
  await submitEmail();
  await screen.findByLabelText('Sign-in code');
  goOffline(app);
  await enterCode(FIXED_SIGN_IN_CODE);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  act(() => app.dependencies.network.setOnline(true));

  fireEvent.press(retryButton);

  await app.waitForPathname('/setup');
});

test('says when a rate-limited user can try again', async () => {
  const error = new ApiError('rate-limited', 'Limit reached', {
    details: { retryAt: '2027-01-11T09:00:00Z' },
  });
  const authService = {
    ...createFakeAuthService(createFakeNetwork()),
    requestCode: () => Promise.reject(error),
  };
  await renderApp({ dependencies: { authService } });

  await submitEmail();

  expect(await screen.findByText(/Try again after .*10:00/)).toBeOnTheScreen();
});

test('sends a new code after 30 seconds', async () => {
  const authService = createFakeAuthService(createFakeNetwork());
  const app = await renderApp({ dependencies: { authService } });
  await submitEmail('ewa@example.com');
  await screen.findByRole('button', { name: 'Send a new code in 30 s', disabled: true });
  app.dependencies.clock.advance(30_000);

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(authService.requestedEmails).toEqual(['ewa@example.com', 'ewa@example.com']);
});
