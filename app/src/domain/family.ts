import type { Relation } from '@featherline/contract/familyMembers';

export const labelsByRelation: Record<Relation, string> = {
  child: 'Child',
  partner: 'Partner',
  parent: 'Parent',
  other: 'Other',
};
