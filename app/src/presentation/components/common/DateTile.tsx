import { formatDate } from '@featherline/contract/formatting/dates';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { Column } from './Flex';
import { Text } from './Text';

export function DateTile({ date }: { date: string }): React.JSX.Element {
  return (
    <Column gap="none" align="center" style={useStyles().tile}>
      <Text
        variant="captionBold"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatDate(date, 'month')}
      </Text>
      <Text variant="smallTitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    width: 56,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
