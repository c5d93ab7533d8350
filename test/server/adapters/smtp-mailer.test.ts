import { createSmtpMailer } from '@fleetbook/server/adapters/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';

import { startSmtpServer } from '../../support/server/loopback-servers';

const EMAIL = { to: 'ewa@example.com', subject: 'Łódź → Berlin', text: 'Loaded', html: '<p>Loaded</p>' };

async function startMailer(serverOptions?, timeoutMs?) {
  const server = await startSmtpServer(serverOptions);
  onTestFinished(server.close);
  return {
    ...server,
    mailer: createSmtpMailer({ url: server.url, from: 'Fleetbook <mail@example.com>', timeoutMs }),
  };
}

test('sends the subject, text and HTML from the configured sender', async () => {
  const { mailer, emails } = await startMailer();

  await mailer.sendEmail(EMAIL);

  expect(emails).toMatchObject([
    { ...EMAIL, to: { text: EMAIL.to }, from: { value: [{ address: 'mail@example.com' }] } },
  ]);
});

test('sends an attachment unchanged', async () => {
  const { mailer, emails } = await startMailer();
  const attachment = {
    filename: 'invoice.pdf',
    contentType: 'application/pdf',
    content: Buffer.from([37, 0, 255]),
  };

  await mailer.sendEmail({ ...EMAIL, attachments: [attachment] });

  expect(emails[0].attachments).toMatchObject([attachment]);
});

test('keeps a line break in the subject from starting a header', async () => {
  const { mailer, emails } = await startMailer();

  await mailer.sendEmail({ ...EMAIL, subject: 'Ace\r\nBcc: other@example.com' });

  expect(emails[0].headers.has('bcc')).toBe(false);
});

test('rejects when the server refuses the recipient', async () => {
  const { mailer } = await startMailer({
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow('No such mailbox');
});

test('rejects when the server never greets', async () => {
  const { mailer } = await startMailer({ onConnect: () => undefined }, 50);

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
