import type { SentCode, VerifyCodeRequest } from '@featherline/contract/auth';
import type { User } from '@featherline/contract/users';
import { useMutation } from '@tanstack/react-query';
import {
  authorizeIdentifierChange,
  confirmIdentifierChange,
  startIdentifierChange,
} from '../../data/api/account';
import type { Mutation } from './queryTypes';

export function useStartIdentifierChange(): Mutation<string, SentCode> {
  return useMutation({
    mutationFn: startIdentifierChange,
    meta: { invalidatedKeys: [] },
  });
}

export function useAuthorizeIdentifierChange(): Mutation<
  VerifyCodeRequest,
  SentCode
> {
  return useMutation({
    mutationFn: authorizeIdentifierChange,
    meta: { invalidatedKeys: [] },
  });
}

export function useConfirmIdentifierChange(): Mutation<
  VerifyCodeRequest,
  User
> {
  return useMutation({ mutationFn: confirmIdentifierChange });
}
