import type { VerifyCodeRequest } from '@featherline/contract/auth';
import { useMutation } from '@tanstack/react-query';
import {
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from '../../data/api/auth';
import { clearAccount, completeSignIn } from '../redux/authenticationThunks';
import { useStoreDispatch } from '../redux/store';
import type { Mutation } from './queryTypes';

export function useRequestSignInCode(): Mutation<string> {
  return useMutation({
    mutationFn: requestSignInCode,
    meta: { invalidatedKeys: [] },
  });
}

export function useSignIn(): Mutation<VerifyCodeRequest> {
  const dispatch = useStoreDispatch();
  return useMutation({
    meta: { invalidatedKeys: [] },
    async mutationFn(request) {
      const { token } = await verifySignInCode(request);
      await dispatch(completeSignIn(token));
    },
  });
}

/** Signs out of this phone even when the server is unreachable. */
export function useSignOut(): Mutation {
  const dispatch = useStoreDispatch();
  return useMutation({
    mutationFn: revokeToken,
    onSettled: () => dispatch(clearAccount()),
    meta: { invalidatedKeys: [] },
  });
}
