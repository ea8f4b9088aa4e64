import LogOut from 'lucide-react-native/icons/log-out';
import { useSignOut } from '../../hooks/useSignIn';
import { ListRow } from '../common/ListRow';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useSheetState } from '../sheets/useSheetState';

export function SignOutRow(): React.JSX.Element {
  const signOut = useSignOut();
  const sheet = useSheetState();

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmationSheet
          title="Sign out?"
          message="Your visits stay booked, but this phone will stop showing reminders."
          confirmLabel="Yes, sign out"
          onConfirm={signOut.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
