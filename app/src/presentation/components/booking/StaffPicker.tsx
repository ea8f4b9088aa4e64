import type { StaffProfile } from '@featherline/contract/staffMembers';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Avatar } from '../common/Avatar';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { IconCircle } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const AVATAR_SIZE = 56;

interface StaffOptionProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function StaffOption({
  label,
  isSelected,
  onSelect,
  children,
}: StaffOptionProps): React.JSX.Element {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      {children}
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'primary' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface StaffPickerProps {
  staffProfiles: StaffProfile[];
  staffId: string | undefined;
  /** Adds a first option that selects no particular staff member. */
  anyLabel?: string;
  onSelect: (staffId: string | undefined) => void;
}

export function StaffPicker({
  staffProfiles,
  staffId,
  anyLabel,
  onSelect,
}: StaffPickerProps): React.JSX.Element {
  return (
    <HorizontalScroll role="radiogroup" aria-label="Artist">
      {anyLabel && (
        <StaffOption
          label={anyLabel}
          isSelected={!staffId}
          onSelect={() => onSelect(undefined)}
        >
          <IconCircle
            icon={Users}
            size={AVATAR_SIZE}
            color={staffId ? 'primary' : 'onPrimary'}
            backgroundColor={staffId ? 'primaryContainer' : 'primary'}
          />
        </StaffOption>
      )}
      {staffProfiles.map(({ id, displayName }) => (
        <StaffOption
          key={id}
          label={displayName}
          isSelected={id === staffId}
          onSelect={() => onSelect(id)}
        >
          <Avatar
            name={displayName}
            size={AVATAR_SIZE}
            isSelected={id === staffId}
          />
        </StaffOption>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: 60, maxWidth: 96, alignItems: 'center', gap: spacing.xs },
});
