import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProblem } from '../../hooks/useCameraStatus';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { cameraColors } from '../../theme/browColors';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { Row } from '../common/Flex';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const messagesByProblem: Record<CameraProblem, string> = {
  denied: 'Camera access is off',
  failed: 'Camera unavailable',
};

export function PreviewHint({
  message,
  children,
}: PropsWithChildren<{ message: string }>): React.JSX.Element {
  return (
    <Row aria-live="polite" style={styles.hint}>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </Row>
  );
}

export function CameraProblemHint({
  problem,
}: {
  problem: CameraProblem;
}): React.JSX.Element {
  const { systemLinks } = useDeviceAdapters();

  return (
    <PreviewHint message={messagesByProblem[problem]}>
      <Touchable onPress={() => systemLinks.openSettings()}>
        <Text
          variant="captionBold"
          color="primary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Open settings
        </Text>
      </Touchable>
    </PreviewHint>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: cameraColors.control,
  },
  message: { paddingVertical: spacing.xs },
});
