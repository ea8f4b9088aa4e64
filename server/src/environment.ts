import { z } from 'zod';

const AUTH_SECRET_MIN_LENGTH = 32;

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const portSchema = z.coerce
  .number('expected an integer from 0 to 65535')
  .int()
  .min(0)
  .max(65535);

export const listenEnvironmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUST_PROXY: z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(
            address => proxyAddressSchema.safeParse(address.trim()).success,
          ),
      'expected comma-separated IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
    )
    .default('loopback'),
});

export const environmentSchema = z.object({
  ...databaseEnvironmentSchema.shape,
  ...listenEnvironmentSchema.shape,
  AUTH_SECRET: z
    .string()
    .min(
      AUTH_SECRET_MIN_LENGTH,
      `expected at least ${AUTH_SECRET_MIN_LENGTH} characters`,
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
  SMS_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .optional(),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
});
