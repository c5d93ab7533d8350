import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@fleetbook/domain/auth/auth.schemas';

import type { SignInCodeGenerator } from '../ports/sign-in-code-generator';

export const randomCodeGenerator: SignInCodeGenerator = {
  generateCode: () => String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
};
