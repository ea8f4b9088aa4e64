import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnection';
import { LabelledText } from '../common/LabelledText';
import { ListRow } from '../common/ListRow';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useSheetState } from '../sheets/useSheetState';

export function DeleteAccountRow(): React.JSX.Element {
  const deleteAccount = useDeleteAccount();
  const isOffline = useIsOffline();
  const sheet = useSheetState();

  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        disabled={isOffline}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmationSheet
          title="Delete your account?"
          message="This can’t be undone."
          confirmLabel="Delete my account"
          dismissLabel="Keep my account"
          onConfirm={deleteAccount.mutateAsync}
          onClose={sheet.close}
        >
          <LabelledText
            label="What goes"
            text="Your upcoming visits are cancelled. Your profile, family members, points, chat, brow previews, waitlists, patch tests and the studio’s notes about you are erased."
          />
          <LabelledText
            label="What stays"
            text="The studio keeps past visits and the reviews you wrote, with no link to you."
          />
        </ConfirmationSheet>
      )}
    </>
  );
}
