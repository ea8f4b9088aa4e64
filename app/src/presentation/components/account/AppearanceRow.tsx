import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { Preferences } from '../../redux/preferencesSlice';
import { savePreferences } from '../../redux/preferencesThunks';
import { useStoreDispatch, useStoreSelector } from '../../redux/store';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { OptionCard } from '../common/OptionCard';
import { Text } from '../common/Text';
import { buildOptions } from '../forms/ChoiceFields';
import { Sheet } from '../sheets/Sheet';
import { useSheetState } from '../sheets/useSheetState';

const labelsByTheme: Record<Preferences['theme'], string> = {
  system: 'Match my phone',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceRow(): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const theme = useStoreSelector(state => state.preferences.theme);
  const sheet = useSheetState();

  return (
    <>
      <ListRow icon={SunMoon} title="Appearance" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Appearance" onClose={sheet.close}>
          <Column gap="sm">
            {buildOptions(labelsByTheme).map(({ value, label }) => (
              <OptionCard
                key={value}
                isSelected={value === theme}
                onSelect={() => dispatch(savePreferences({ theme: value }))}
              >
                <Text>{label}</Text>
              </OptionCard>
            ))}
          </Column>
          <Button label="Done" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
