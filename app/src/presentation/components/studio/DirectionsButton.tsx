import Navigation from 'lucide-react-native/icons/navigation';
import { useStudio } from '../../hooks/useStudio';
import { useOpenDirections } from '../../hooks/useStudioLinks';
import { Button, type ButtonProps } from '../common/Button';

/** Renders nothing until the studio has an address. */
export function DirectionsButton({
  label = 'Directions',
  variant = 'secondary',
  ...buttonProps
}: Partial<ButtonProps>): React.ReactNode {
  const { address } = useStudio();
  const openDirections = useOpenDirections();

  return (
    address !== '' && (
      <Button
        {...buttonProps}
        label={label}
        variant={variant}
        icon={Navigation}
        isCompact
        isLoading={openDirections.isPending}
        onPress={openDirections.mutate}
      />
    )
  );
}
