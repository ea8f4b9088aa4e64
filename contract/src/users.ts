import { z } from 'zod';
import {
  createNameSchema,
  dateSchema,
  idSchema,
  instantSchema,
  phoneSchema,
} from './common';

/** From lowest to highest. */
export const TIERS = ['Bronze', 'Silver', 'Gold'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: idSchema,
  role: z.enum(['client', 'staff']),
  isAdmin: z.boolean(),
  firstName: z.string(),
  lastName: z.string(),
  /** The e-mail address that signs in to this account. */
  email: z.string().nullable(),
  /** The phone number that signs in to this account. */
  signInPhone: z.string().nullable(),
  /** The contact number. It is unverified and never signs in. */
  phone: z.string().nullable(),
  birthday: dateSchema.nullable(),
  remindersOn: z.boolean(),
  profileComplete: z.boolean(),
  points: z.int(),
  tier: tierSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  firstName: createNameSchema('First name'),
  lastName: createNameSchema('Last name'),
  phone: phoneSchema,
  birthday: dateSchema.nullable(),
  remindersOn: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const updateProfileSchema = profileSchema.partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
