import { CodeForm } from '../../components/auth/CodeForm';
import { SignInLayout } from '../../components/auth/SignInLayout';
import { useRequestSignInCode, useSignIn } from '../../hooks/useSignIn';
import type { StackScreenProps } from '../../navigation/routes';

export function SignInCodeScreen({
  navigation,
  route,
}: StackScreenProps<'SignInCode'>): React.JSX.Element {
  const { identifier } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();

  return (
    <SignInLayout
      title="Enter your code"
      subtitle={`We sent it to ${identifier}.`}
      onBack={navigation.goBack}
    >
      <CodeForm
        onVerify={code => signIn.mutateAsync({ identifier, code })}
        onResend={() => requestCode.mutateAsync(identifier)}
      />
    </SignInLayout>
  );
}
