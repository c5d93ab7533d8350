import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { Clock } from './ports/clock';
import type { Geocoder } from './ports/geocoder';
import type { Mailer } from './ports/mailer';
import type { Notifier } from './ports/notifier';
import type { PaymentGateway } from './ports/payment-gateway';
import type { SignInCodeGenerator } from './ports/sign-in-code-generator';

/** What an entry point hands to the server. */
export interface ServerContext {
  database: Database;
  /** The pool under `database`, for LISTEN and the job queue. */
  pool: pg.Pool;
  logger: Logger;
  clock: Clock;
  geocoder: Geocoder;
  mailer: Mailer;
  notifier: Notifier;
  /** Null when card payment is not configured. */
  paymentGateway: PaymentGateway | null;
  signInCodeGenerator: SignInCodeGenerator;
  settings: {
    /** The address at which phones and browsers reach the server, without a trailing slash. */
    publicUrl: string;
    /** The number of reverse proxies in front of the server. It decides which address is the client's. */
    trustedProxyCount: number;
    signInRequestsPerIpPerHour: number;
    signInCodesPerEmailPerHour: number;
    /** scrypt's cost parameter N, a power of 2. A change invalidates the codes that are not yet used. */
    signInCodeHashCost: number;
  };
}

export interface AuthenticatedSession {
  id: string;
  userId: string;
  email: string;
  member: Member | null;
}

/** A request by a signed-in user, who may have no company yet. */
export interface SessionContext extends ServerContext {
  session: AuthenticatedSession;
}

/** A request by a member of a company. */
export interface RequestContext extends SessionContext {
  member: Member;
}
