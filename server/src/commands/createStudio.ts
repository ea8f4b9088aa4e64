import { createNameSchema, emailSchema } from '@featherline/contract/common';
import { getCountries } from 'libphonenumber-js';
import moment from 'moment-timezone';
import { z } from 'zod';
import { systemClock } from '../clock';
import { createStudio } from '../features/studio/createStudio';
import { runCommand } from './runCommand';

const optionsSchema = z.object({
  name: createNameSchema('The name'),
  'time-zone': z
    .string()
    .transform(name => moment.tz.zone(name.trim().replaceAll(' ', '_'))?.name)
    .pipe(z.string('expected an IANA time zone such as America/New_York')),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(
      z.enum(getCountries(), 'expected a two-letter country code such as US'),
    ),
  'admin-email': emailSchema,
  'admin-name': createNameSchema('The name'),
});

await runCommand(optionsSchema, async (db, options) => {
  await createStudio(
    db,
    {
      name: options.name,
      timeZone: options['time-zone'],
      country: options.country,
      adminEmail: options['admin-email'],
      adminName: options['admin-name'],
    },
    systemClock.getTime(),
  );
  console.log(
    `Created ${options.name}. Sign in to the app as ${options['admin-email']} to set it up.`,
  );
});
