import { z } from 'zod';

import {
  countryCodeSchema,
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
} from '../common/common.schemas';
import { currencySchema } from '../common/money';
import { timeZoneSchema } from '../common/time-zones';
import { ibanSchema } from './iban';

const companyTypeSchema = z.enum(['shipper', 'carrier'], 'Choose what your company does');
export type CompanyType = z.infer<typeof companyTypeSchema>;

export const roleSchema = z.enum(['admin', 'dispatcher', 'carrierManager', 'driver'], 'Choose a role');
export type Role = z.infer<typeof roleSchema>;

export const addressSchema = z.object({
  street: createRequiredTextSchema('Enter the street and number'),
  postalCode: createRequiredTextSchema('Enter the postal code'),
  city: createRequiredTextSchema('Enter the town'),
  country: countryCodeSchema,
});
export type Address = z.infer<typeof addressSchema>;

const displayNameSchema = createRequiredTextSchema('Enter your name');

export const companyInputSchema = z.object({
  id: idSchema.optional(),
  name: createRequiredTextSchema('Enter the company name'),
  type: companyTypeSchema,
  taxId: createRequiredTextSchema('Enter the tax ID'),
  currency: currencySchema,
  timeZone: timeZoneSchema,
  address: addressSchema,
  iban: ibanSchema.nullish(),
  displayName: displayNameSchema,
});
export type CompanyInput = z.infer<typeof companyInputSchema>;

export const companyUpdateSchema = companyInputSchema.omit({ id: true, displayName: true }).partial();
export type CompanyUpdate = z.infer<typeof companyUpdateSchema>;

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: companyTypeSchema,
  taxId: z.string(),
  currency: currencySchema,
  timeZone: z.string(),
  address: addressSchema,
  iban: z.string().nullable(),
  createdAt: z.string(),
});
export type Company = z.infer<typeof companySchema>;

export const memberSchema = z.object({
  uid: z.string(),
  companyId: z.string(),
  companyType: companyTypeSchema,
  role: roleSchema,
  displayName: z.string(),
  active: z.boolean(),
  /** The linked Driver record: set for a driver, and for an office member who also drives. */
  driverId: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const listedMemberSchema = memberSchema.extend({ email: z.string() });
export type ListedMember = z.infer<typeof listedMemberSchema>;

export const memberUpdateSchema = z.object({ role: roleSchema });
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const driverLinkSchema = z.object({ driverId: idSchema });
export type DriverLink = z.infer<typeof driverLinkSchema>;

/** `member` and `company` are null until the user creates or joins a company. */
export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  member: memberSchema.nullable(),
  company: companySchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z.object({ displayName: displayNameSchema });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const inviteInputSchema = z
  .object({
    id: idSchema.optional(),
    role: roleSchema,
    driverId: idSchema.optional(),
  })
  .refine((invite) => (invite.role === 'driver') === (invite.driverId !== undefined), {
    path: ['driverId'],
    error: 'Choose a driver for the Driver role, and none for another role',
  });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  code: z.string(),
  companyId: z.string(),
  role: roleSchema,
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  expiresAt: z.string(),
  usedBy: z.string().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListQuerySchema = pageQuerySchema.extend({ driverId: idSchema.optional() });
export type InviteListQuery = z.infer<typeof inviteListQuerySchema>;

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

export const memberInputSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), `Enter the ${INVITE_CODE_LENGTH}-character code`),
  displayName: displayNameSchema,
});
export type MemberInput = z.infer<typeof memberInputSchema>;
