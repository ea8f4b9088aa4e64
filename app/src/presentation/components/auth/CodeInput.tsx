import { CODE_LENGTH } from '@featherline/contract/auth';
import { StyleSheet, TextInput, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../common/Flex';
import { Text } from '../common/Text';
import { useInputStyles } from '../forms/FieldFrame';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  editable: boolean;
  onChange: (code: string) => void;
}

/** One transparent TextInput covers the boxes, so paste and one-time-code autofill work. */
export function CodeInput({
  value,
  isInvalid,
  editable,
  onChange,
}: CodeInputProps): React.JSX.Element {
  const inputStyles = useInputStyles();
  const { colorScheme } = useTheme();

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              editable && index === value.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text
              variant="smallTitle"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        editable={editable}
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    paddingHorizontal: 0,
    paddingVertical: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
