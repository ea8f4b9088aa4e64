import { z } from 'zod';
import { idSchema, instantSchema, requestInstantSchema } from './common';

/** A passed test counts from `PATCH_TEST_WAIT_HOURS` to `PATCH_TEST_VALID_MONTHS` after it. */
export const PATCH_TEST_WAIT_HOURS = 48;
export const PATCH_TEST_VALID_MONTHS = 6;

export const PATCH_TEST_RESULTS = ['passed', 'reaction'] as const;

/** Whether an appointment's person has a passed test that counts at its start. */
export const patchTestStatusSchema = z.enum([
  'not_required',
  'valid',
  'required',
  'reaction',
]);
export type PatchTestStatus = z.infer<typeof patchTestStatusSchema>;

export const recordPatchTestSchema = z.object({
  personId: idSchema,
  testedAt: requestInstantSchema,
  result: z.enum(PATCH_TEST_RESULTS, 'Choose a result'),
});
export type RecordPatchTestRequest = z.infer<typeof recordPatchTestSchema>;

export const patchTestSchema = recordPatchTestSchema.extend({
  id: idSchema,
  testedAt: instantSchema,
});
export type PatchTest = z.infer<typeof patchTestSchema>;
