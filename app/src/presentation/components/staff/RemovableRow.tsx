import Trash from 'lucide-react-native/icons/trash';
import { useIsOffline } from '../../hooks/useConnection';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useSheetState } from '../sheets/useSheetState';

interface RemovableRowProps {
  title: string;
  subtitle?: string;
  question: string;
  consequence: string;
  onRemove: () => Promise<unknown>;
}

export function RemovableRow({
  title,
  subtitle,
  question,
  consequence,
  onRemove,
}: RemovableRowProps): React.JSX.Element {
  const isOffline = useIsOffline();
  const sheet = useSheetState();
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon={Trash}
            label={`Remove ${title}`}
            disabled={isOffline}
            onPress={sheet.open}
          />
        }
      />
      {sheet.isOpen && (
        <ConfirmationSheet
          title={question}
          message={consequence}
          confirmLabel="Remove"
          onConfirm={onRemove}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
