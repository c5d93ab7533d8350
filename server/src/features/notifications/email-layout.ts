import escapeHtml from 'escape-html';

import type { Email } from '../../ports/mailer';
import type { Message } from './notification';

interface EmailContent extends Pick<Message, 'title' | 'body'> {
  facts?: Message['facts'];
  /** Shown large, for the reader to copy. */
  code?: string;
  button?: { label: string; url: string };
  footnote: string;
}

export function renderEmail(content: EmailContent): Omit<Email, 'to'> {
  return {
    subject: content.title.replace(/\s+/g, ' '),
    text: renderText(content),
    html: renderHtml(content),
  };
}

function renderText({ title, body, facts = [], code, button, footnote }: EmailContent): string {
  const factLines = facts.map(([label, value]) => `${label}: ${value.replaceAll('\n', ', ')}`).join('\n');
  return [title, body, code, factLines, button && `${button.label}: ${button.url}`, footnote]
    .filter(Boolean)
    .join('\n\n');
}

function renderFact([label, value]: Message['facts'][number]): string {
  const cellStyle =
    'padding:12px 0;border-top:1px solid #E3E6EC;vertical-align:top;font-size:15px;line-height:22px';
  return `<tr>
    <td style="${cellStyle};width:96px;color:#566074">${escapeHtml(label)}</td>
    <td style="${cellStyle};font-weight:500">${escapeHtml(value).replaceAll('\n', '<br>')}</td>
  </tr>`;
}

// Tables and inline styles, because many mail clients ignore style sheets and flexbox.
function renderHtml({ title, body, facts = [], code, button, footnote }: EmailContent): string {
  const codeHtml = code
    ? `<p style="margin:0;padding:18px;border-radius:14px;background:#EDEFF3;text-align:center;font-size:34px;font-weight:700;letter-spacing:8px">${escapeHtml(code)}</p>`
    : '';
  const buttonHtml = button
    ? `<a href="${escapeHtml(button.url)}" style="display:block;margin-top:16px;padding:16px;border-radius:14px;background:#0D1321;color:#FFFFFF;text-align:center;font-size:17px;font-weight:600;text-decoration:none">${escapeHtml(button.label)}</a>`
    : '';

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F4F5F7;color:#0D1321;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;word-break:break-word">
    <tr><td style="padding:0 4px 16px;font-size:19px;font-weight:700"><span style="color:#1F5AF0">&#9632;</span> Fleetbook</td></tr>
    <tr><td style="padding:24px;border-radius:18px;background:#FFFFFF">
      <h1 style="margin:0 0 8px;font-size:21px;line-height:27px">${escapeHtml(title)}</h1>
      <p style="margin:0 0 20px;font-size:16px;line-height:23px;color:#566074">${escapeHtml(body)}</p>
      ${codeHtml}
      <table width="100%" cellpadding="0" cellspacing="0">${facts.map(renderFact).join('')}</table>
      ${buttonHtml}
    </td></tr>
    <tr><td style="padding:16px 4px;font-size:13px;line-height:19px;color:#566074">${escapeHtml(footnote)}</td></tr>
  </table>
</body>
</html>`;
}
