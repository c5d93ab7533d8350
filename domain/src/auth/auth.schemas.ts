import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an email address, such as name@company.com';

const emailSchema = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254).check(z.email(EMAIL_MESSAGE));

export const signInCodeInputSchema = z.object({ email: emailSchema });
export type SignInCodeInput = z.infer<typeof signInCodeInputSchema>;

export const sessionInputSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`),
});
export type SessionInput = z.infer<typeof sessionInputSchema>;

export const sessionSchema = z.object({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;
