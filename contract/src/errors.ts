import { z } from 'zod';
import { idSchema } from './common';

export const statusByErrorCode = {
  invalid_input: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_locked: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  slot_unavailable: 409,
  body_too_large: 413,
  appointment_limit_reached: 422,
  appointment_not_booked: 422,
  appointment_not_completed: 422,
  appointment_not_started: 422,
  appointment_started: 422,
  client_claimed: 422,
  family_limit_reached: 422,
  family_member_has_appointments: 422,
  hold_mismatch: 422,
  identifier_in_use: 422,
  insufficient_points: 422,
  last_admin: 422,
  patch_test_reaction: 422,
  person_unavailable: 422,
  phone_sign_in_unavailable: 422,
  review_exists: 422,
  review_not_editable: 422,
  service_inactive: 422,
  staff_account_active: 422,
  staff_member_exists: 422,
  staff_member_unavailable: 422,
  waitlist_limit_reached: 422,
  chat_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

export const SLOT_UNAVAILABLE_MESSAGE = 'That time was just booked';

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(statusByErrorCode) as ErrorCode[]),
  message: z.string(),
  /** The dotted path of the request field that caused the error. */
  field: z.string().optional(),
  /** The appointments that block the request. */
  appointmentIds: z.array(idSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;
