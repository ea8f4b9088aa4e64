import type { PatchTest } from '@featherline/contract/patchTests';

export const labelsByPatchTestResult: Record<PatchTest['result'], string> = {
  passed: 'Passed',
  reaction: 'Reaction',
};
