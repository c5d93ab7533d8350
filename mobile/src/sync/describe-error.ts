import { ApiError, type ErrorCode } from '@fleetbook/domain/common/errors';

import type { DateFormatter } from '../ui/format/date-formatter';
import { ConnectionError } from './api-client';

export interface ErrorDescription {
  title: string;
  /** What the user can do next. */
  message: string;
}

/** Returns the detail `name` as a time for the user, if the error has it and a formatter was given. */
type FormatTimeDetail = (name: string) => string | undefined;

type Wording = readonly [
  title: string,
  message: string | ((error: ApiError, formatTimeDetail: FormatTimeDetail) => string),
];

const WORDING_BY_CODE: Record<ErrorCode, Wording> = {
  'invalid-input': [
    'Check the details',
    ({ fieldErrors = {} }) => Object.values(fieldErrors)[0] ?? 'Correct the details and try again.',
  ],
  'invalid-sign-in-code': ['Wrong or expired code', 'Check the latest email, or get a new code.'],
  'invalid-invite-code': [
    'This invite code does not work',
    'A code works once and lasts 7 days. Check it, or ask your admin for a new one.',
  ],
  'invalid-photo': ['This photo cannot be read', 'Take the photo again.'],
  'invalid-signature': ['This request could not be verified', 'Try again.'],
  unauthenticated: ['You were signed out', 'Sign in again to continue.'],
  forbidden: ['Your role cannot do this', 'Ask an admin of your company.'],
  'membership-required': ['You are no longer in this company', 'Ask an admin for a new invite.'],
  'not-found': ['No longer available', 'It was deleted, or it is no longer shared with you.'],
  'invalid-transition': ['This has just changed', 'Someone else updated it. Check its new status.'],
  'already-member': ['You are already in a company', 'Leave it before you join or create another.'],
  'last-admin': ['The company needs an admin', 'Make another member an admin first.'],
  'trip-in-progress': [
    'A trip is in progress',
    ({ details }) => `${details?.reference ?? 'It'} must be finished or handed over to another driver first.`,
  ],
  'driver-already-linked': ['This driver already uses the app', 'Choose another driver.'],
  'plate-taken': ['This plate is already in your fleet', 'Check the plate, or look among archived trucks.'],
  'has-unfinished-job': [
    'A job is still open',
    ({ details }) => `Finish or reassign ${details?.reference ?? 'the job'} first.`,
  ],
  archived: ['This truck or driver is archived', 'Restore it in Fleet, or choose another.'],
  'delivery-not-editable': ['This delivery is no longer a draft', 'Only its contacts and notes can change.'],
  'slot-unavailable': ['This truck is no longer offered', 'Choose another truck.'],
  'price-changed': ['The price has changed', 'Check the new price and book again.'],
  'waiting-rate-changed': ['The waiting rate has changed', 'Check the new rate and book again.'],
  'tracking-ended': ['Tracking has ended', 'The delivery was cancelled, or delivered over two days ago.'],
  'pickup-window-ended': ['The pickup time has passed', 'The delivery needs a new pickup time.'],
  'truck-conflict': [
    'Truck already booked',
    ({ details }, formatTimeDetail) => {
      const busyUntil = formatTimeDetail('busyUntil');
      return `${details?.plate ?? 'This truck'} has a job ${busyUntil ? `until ${busyUntil}` : 'at that time'}.`;
    },
  ],
  'truck-unsuitable': [
    'This truck does not fit the load',
    'Choose one of the right type with enough payload.',
  ],
  'cancellation-too-late': [
    'Too late to cancel',
    'The driver has already arrived at the pickup. Call the carrier to agree what to do.',
  ],
  'hand-back-too-late': [
    'Too late to hand back',
    'The driver has already arrived at the pickup. You can close the job as not delivered.',
  ],
  'too-many-problems': ['Too many reports on this job', 'Call your office instead.'],
  'job-cancelled': ['This job was cancelled', 'Call your office before you drive on.'],
  'job-reassigned': ['This job went to another driver', 'Call your office before you drive on.'],
  'not-delivered': ['Not delivered yet', 'You can invoice this job once it is delivered.'],
  'invoice-exists': ['This job already has an invoice', 'Open it in Invoices, or void it to start again.'],
  'invoice-not-editable': ['This invoice has been sent', 'Void it and create a new one to make changes.'],
  'payment-pending': ['Payment pending', 'Wait for the bank to answer. The card is not charged twice.'],
  'card-payment-unavailable': ['Card payment is not available', 'Pay this invoice by bank transfer.'],
  'payload-too-large': ['Too large to send', 'Use a smaller file or less text.'],
  'unsupported-media-type': ['This file type is not supported', 'Choose another file.'],
  'rate-limited': [
    'Too many attempts',
    (_error, formatTimeDetail) => `Try again after ${formatTimeDetail('retryAt') ?? 'a short wait'}.`,
  ],
  'internal-error': ['Something went wrong', 'The problem is on our side. Try again in a moment.'],
  'service-unavailable': ['Fleetbook is unavailable', 'Try again in a moment.'],
};

/** Translates any error into the user's words. */
export function describeError(error: unknown, formatter?: DateFormatter): ErrorDescription {
  if (error instanceof ApiError) {
    const [title, message] = WORDING_BY_CODE[error.code];
    const formatTimeDetail: FormatTimeDetail = (name) =>
      error.details?.[name] && formatter?.formatShortDayTime(error.details[name]);
    return { title, message: typeof message === 'string' ? message : message(error, formatTimeDetail) };
  }
  if (error instanceof ConnectionError) {
    return { title: 'No connection', message: 'Check your internet connection and try again.' };
  }
  return { title: 'Something went wrong', message: 'Try again in a moment.' };
}

/** The description as one line, for a toast. */
export function getErrorMessage(error: unknown): string {
  const { title, message } = describeError(error);
  return `${title}. ${message}`;
}
