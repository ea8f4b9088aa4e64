import { z } from 'zod';
import { signInChannelSchema } from './auth';
import {
  createNameSchema,
  createTextSchema,
  instantSchema,
  phoneSchema,
} from './common';
import { shiftSchema } from './staffMembers';

export const ADDRESS_MAX_LENGTH = 200;
export const POLICY_MAX_LENGTH = 1000;

export const studioSchema = z.object({
  name: z.string(),
  address: z.string(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  country: z.string(),
  cancellationPolicy: z.string(),
  latePolicy: z.string(),
  /** The union of the active staff members' weekly hours. */
  openingHours: z.array(shiftSchema),
  /** Current and future closures, which override `openingHours`. */
  closures: z.array(z.object({ start: instantSchema, end: instantSchema })),
  /** Whether a staff member with weekly hours offers an active service. */
  bookingOpen: z.boolean(),
  signInChannels: z.array(signInChannelSchema),
});
export type Studio = z.infer<typeof studioSchema>;

function createCoordinateSchema(label: string, limit: number): z.ZodNumber {
  return z
    .number(`${label} must be a number between -${limit} and ${limit}`)
    .min(-limit)
    .max(limit);
}

function createPolicySchema(label: string): z.ZodString {
  return createTextSchema(label, POLICY_MAX_LENGTH).min(
    1,
    `${label} is required`,
  );
}

export const studioDetailsSchema = z.object({
  name: createNameSchema('Studio name'),
  address: createTextSchema('Address', ADDRESS_MAX_LENGTH),
  latitude: createCoordinateSchema('Latitude', 90).nullable(),
  longitude: createCoordinateSchema('Longitude', 180).nullable(),
  phone: phoneSchema.nullable(),
  cancellationPolicy: createPolicySchema('Cancellation policy'),
  latePolicy: createPolicySchema('Late policy'),
});

export const updateStudioSchema = studioDetailsSchema.partial();
export type UpdateStudioRequest = z.infer<typeof updateStudioSchema>;
