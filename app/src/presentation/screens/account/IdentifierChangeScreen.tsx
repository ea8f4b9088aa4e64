import type { SentCode, SignInChannel } from '@featherline/contract/auth';
import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import { useState } from 'react';
import { CodeForm } from '../../components/auth/CodeForm';
import { IdentifierForm } from '../../components/auth/IdentifierForm';
import { showToast } from '../../components/common/ToastHost';
import { Screen } from '../../components/layout/Screen';
import {
  useAuthorizeIdentifierChange,
  useConfirmIdentifierChange,
  useStartIdentifierChange,
} from '../../hooks/useIdentifierChange';
import type { StackScreenProps } from '../../navigation/routes';

interface CodeStep extends SentCode {
  name: 'authorize' | 'confirm';
  identifier: string;
}

const namesByChannel: Record<SignInChannel, string> = {
  email: 'e-mail address',
  phone: 'phone number',
};

export function IdentifierChangeScreen({
  navigation,
  route,
}: StackScreenProps<'IdentifierChange'>): React.JSX.Element {
  const { channel } = route.params;
  const start = useStartIdentifierChange();
  const authorization = useAuthorizeIdentifierChange();
  const confirmation = useConfirmIdentifierChange();
  const [step, setStep] = useState<CodeStep>();

  async function sendFirstCode(identifier: string): Promise<void> {
    setStep({
      name: 'authorize',
      identifier,
      ...(await start.mutateAsync(identifier)),
    });
  }

  async function verifyCode(
    { name, identifier }: CodeStep,
    code: string,
  ): Promise<void> {
    if (name === 'authorize') {
      setStep({
        name: 'confirm',
        identifier,
        ...(await authorization.mutateAsync({ identifier, code })),
      });
    } else {
      await confirmation.mutateAsync({ identifier, code });
      showToast(`You can now sign in with ${identifier}`);
      navigation.goBack();
    }
  }

  if (!step) {
    return (
      <Screen
        title={`New ${namesByChannel[channel]}`}
        subtitle="We’ll send one code to check that it’s you, then one to check this."
      >
        <IdentifierForm channel={channel} onSubmit={sendFirstCode} />
      </Screen>
    );
  }
  const recipient = step.sentTo.includes('@')
    ? step.sentTo
    : formatPhoneNumber(step.sentTo);
  return (
    <Screen
      title={
        step.name === 'authorize'
          ? 'First, confirm it’s you'
          : `Now, your new ${namesByChannel[channel]}`
      }
      subtitle={`Enter the code that we sent to ${recipient}.`}
    >
      <CodeForm
        key={step.name}
        onVerify={code => verifyCode(step, code)}
        onResend={() => sendFirstCode(step.identifier)}
      />
    </Screen>
  );
}
