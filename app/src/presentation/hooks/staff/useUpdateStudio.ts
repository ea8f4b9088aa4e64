import type { Studio, UpdateStudioRequest } from '@featherline/contract/studio';
import { useMutation } from '@tanstack/react-query';
import { updateStudio } from '../../../data/api/staff/studio';
import type { Mutation } from '../queryTypes';

export function useUpdateStudio(): Mutation<UpdateStudioRequest, Studio> {
  return useMutation({ mutationFn: updateStudio });
}
