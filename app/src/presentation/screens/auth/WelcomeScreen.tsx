import type { SignInChannel } from '@featherline/contract/auth';
import { useState } from 'react';
import { IdentifierForm } from '../../components/auth/IdentifierForm';
import { SignInLayout } from '../../components/auth/SignInLayout';
import {
  type Option,
  SegmentedControl,
} from '../../components/common/SegmentedControl';
import { Caption } from '../../components/common/Text';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { useStudioQuery } from '../../hooks/useStudio';
import type { StackScreenProps } from '../../navigation/routes';

const CHANNEL_OPTIONS: Option<SignInChannel>[] = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): React.JSX.Element {
  const { data: studio } = useStudioQuery();
  const requestCode = useRequestSignInCode();
  const [channel, setChannel] = useState<SignInChannel>('email');

  async function sendCode(identifier: string): Promise<void> {
    await requestCode.mutateAsync(identifier);
    navigation.navigate('SignInCode', { identifier });
  }

  return (
    <SignInLayout
      title="Welcome"
      subtitle={`Sign in to book your visit${studio ? ` at ${studio.name}` : ''}.`}
    >
      {studio?.signInChannels.includes('phone') && (
        <SegmentedControl
          options={CHANNEL_OPTIONS}
          value={channel}
          onChange={setChannel}
        />
      )}
      <IdentifierForm key={channel} channel={channel} onSubmit={sendCode} />
      <Caption align="center">
        New here? The same code creates your account.
      </Caption>
    </SignInLayout>
  );
}
