import type { FamilyMember } from '@featherline/contract/familyMembers';
import { Button } from '../../components/common/Button';
import { FamilyMemberForm } from '../../components/family/FamilyMemberForm';
import { RemoveFamilyMemberSheet } from '../../components/family/RemoveFamilyMemberSheet';
import { navigateUnguarded } from '../../components/forms/UnsavedChangesGuard';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useBookingDraft } from '../../hooks/useBooking';
import { useSaveFamilyMember } from '../../hooks/useFamily';
import type { StackScreenProps } from '../../navigation/routes';

export function FamilyMemberFormScreen({
  navigation,
  route,
}: StackScreenProps<'FamilyMemberForm'>): React.JSX.Element {
  const { familyMember, selectsForBooking } = route.params;
  const saveFamilyMember = useSaveFamilyMember(familyMember?.id);
  const [, updateDraft] = useBookingDraft();
  const removalSheet = useSheetState();

  function closeForm({ id: personId }: FamilyMember): void {
    if (selectsForBooking) {
      updateDraft({ personId });
    }
    navigation.goBack();
  }

  return (
    <FamilyMemberForm
      familyMember={familyMember}
      onSubmit={saveFamilyMember.mutateAsync}
      onSaved={closeForm}
    >
      {familyMember && (
        <Button
          label="Remove from family"
          variant="destructiveText"
          requiresConnection
          onPress={removalSheet.open}
        />
      )}
      {familyMember && removalSheet.isOpen && (
        <RemoveFamilyMemberSheet
          familyMember={familyMember}
          onRemoved={() => navigateUnguarded(navigation.goBack)}
          onClose={removalSheet.close}
        />
      )}
    </FamilyMemberForm>
  );
}
