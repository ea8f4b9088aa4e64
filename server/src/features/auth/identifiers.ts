import type { SignInChannel } from '@featherline/contract/auth';
import { emailSchema } from '@featherline/contract/common';
import {
  type CountryCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { ApiError } from '../../http/ApiError';

/** A lower-case e-mail address or an E.164 phone number. */
export interface Identifier {
  channel: SignInChannel;
  value: string;
}

/** The column of `users` that holds each kind of identifier. */
export const userColumnByChannel = {
  email: 'email',
  phone: 'signInPhone',
} as const;

/** Converts a typed phone number to E.164. `field` names the request field in the error. */
export function parsePhoneNumber(
  text: string,
  country: CountryCode,
  field = 'phone',
): string {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber?.isPossible()) {
    throw new ApiError(
      'invalid_input',
      'Enter a valid phone number, with its area code',
      { field },
    );
  }
  return phoneNumber.number;
}

export function parseIdentifier(
  text: string,
  country: CountryCode,
  field = 'identifier',
): Identifier {
  if (!/[@\p{Letter}]/u.test(text)) {
    return { channel: 'phone', value: parsePhoneNumber(text, country, field) };
  }
  const email = emailSchema.safeParse(text);
  if (!email.success) {
    throw new ApiError(
      'invalid_input',
      'Enter a valid e-mail address or phone number',
      { field },
    );
  }
  return { channel: 'email', value: email.data };
}
