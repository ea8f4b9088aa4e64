import type { UseMutationResult } from '@tanstack/react-query';

export type Mutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;
