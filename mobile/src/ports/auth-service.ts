/** Email-code sign-in. Both functions reject with ApiError or ConnectionError. */
export interface AuthService {
  requestCode: (email: string) => Promise<void>;
  /** Resolves with the session token. */
  verifyCode: (email: string, code: string) => Promise<string>;
}
