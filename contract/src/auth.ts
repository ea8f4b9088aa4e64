import { z } from 'zod';
import { createNameSchema } from './common';
import { userSchema } from './users';

export const CODE_LENGTH = 6;
export const CODE_MAX_ATTEMPTS = 5;
const IDENTIFIER_MAX_LENGTH = 254;

export const signInChannelSchema = z.enum(['email', 'phone']);
export type SignInChannel = z.infer<typeof signInChannelSchema>;

export const identifierSchema = createNameSchema(
  'E-mail address or phone number',
  IDENTIFIER_MAX_LENGTH,
);

const CODE_FORMAT_MESSAGE = `Enter the ${CODE_LENGTH}-digit code`;

export const codeSchema = z
  .string(CODE_FORMAT_MESSAGE)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_FORMAT_MESSAGE);

export const requestCodeSchema = z.object({ identifier: identifierSchema });

export const verifyCodeSchema = z.object({
  identifier: identifierSchema,
  code: codeSchema,
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const sentCodeSchema = z.object({ sentTo: z.string() });
export type SentCode = z.infer<typeof sentCodeSchema>;
