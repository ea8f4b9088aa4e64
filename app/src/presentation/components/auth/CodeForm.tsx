import { CODE_LENGTH } from '@featherline/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, hasErrorCode } from '../../../data/ApiError';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { showToast } from '../common/ToastHost';
import { FieldError } from '../forms/FieldFrame';
import { CodeInput } from './CodeInput';

interface CodeFormProps {
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Takes a verification code, and submits it as soon as it is complete. */
export function CodeForm({
  onVerify,
  onResend,
}: CodeFormProps): React.JSX.Element {
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => onVerify(enteredCode),
    meta: { invalidatedKeys: [] },
    onError(error) {
      if (
        hasErrorCode(error, 'code_incorrect', 'code_locked', 'code_expired')
      ) {
        setCode('');
      }
    },
  });
  const resending = useMutation({
    mutationFn: () => onResend(),
    meta: { invalidatedKeys: [] },
    onSuccess() {
      verification.reset();
      setCode('');
      showToast('We sent you a new code');
    },
  });

  const error = resending.error ?? verification.error;
  const needsNewCode = hasErrorCode(
    verification.error,
    'code_locked',
    'code_expired',
  );

  function changeCode(enteredCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(enteredCode);
    resending.reset();
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) {
      verification.mutate(enteredCode);
    }
  }

  return (
    <>
      <Column gap="sm">
        <CodeInput
          value={code}
          isInvalid={verification.isError}
          editable={!needsNewCode}
          onChange={changeCode}
        />
        {error && <FieldError message={getErrorMessage(error)} />}
      </Column>
      <Column gap="xs">
        {!needsNewCode && (
          <Button
            label="Verify code"
            disabled={code.length < CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.mutate(code)}
          />
        )}
        <Button
          label="Send a new code"
          variant={needsNewCode ? 'primary' : 'text'}
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
      </Column>
    </>
  );
}
