const CODE_IN_MESSAGE = /enter the code (\w{4} \w{4})/i;

/** Groups a code in fours, as people read it aloud. */
export function formatInviteCode(code: string): string {
  return code.replace(/^(.{4})(?=.)/, '$1 ');
}

export function createInviteMessage(companyName: string, code: string, expiryText: string): string {
  return `Join ${companyName} on Fleetbook. Sign in to the app, choose "Join with an invite code" and enter the code ${formatInviteCode(code)}. It works once, until ${expiryText}.`;
}

/** Tidies typed text. A chat app copies whole messages, so it also takes the code from a pasted invitation. */
export function formatTypedInviteCode(text: string): string {
  const code = CODE_IN_MESSAGE.exec(text)?.[1] ?? text;
  return formatInviteCode(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
