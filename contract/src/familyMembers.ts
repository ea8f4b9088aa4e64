import { z } from 'zod';
import { createNameSchema, dateSchema, idSchema } from './common';

export const MAX_FAMILY_MEMBERS = 8;

export const RELATIONS = ['child', 'partner', 'parent', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export const familyMemberDetailsSchema = z.object({
  firstName: createNameSchema('First name'),
  lastName: createNameSchema('Last name'),
  relation: z.enum(RELATIONS, 'Choose a relation'),
  birthday: dateSchema.nullable(),
});
export type FamilyMemberDetails = z.infer<typeof familyMemberDetailsSchema>;

export const familyMemberSchema = familyMemberDetailsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
});
export type FamilyMember = z.infer<typeof familyMemberSchema>;

export const createFamilyMemberSchema = familyMemberDetailsSchema.partial({
  birthday: true,
});
export type CreateFamilyMemberRequest = z.infer<
  typeof createFamilyMemberSchema
>;

export const updateFamilyMemberSchema = familyMemberDetailsSchema.partial();
export type UpdateFamilyMemberRequest = z.infer<
  typeof updateFamilyMemberSchema
>;
