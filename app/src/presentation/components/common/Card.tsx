import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  backgroundColor?: ColorName;
}

/** A padded container. With `onPress` the whole card is one control. */
export function Card({
  backgroundColor = 'surface',
  style,
  children,
  ...touchableProps
}: CardProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[backgroundColor] },
    style,
  ];

  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): React.JSX.Element {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. It renders nothing without rows. */
export function RowGroup({ children }: PropsWithChildren): React.ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    rows.length > 0 && (
      <Card style={styles.rowGroup}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    )
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
  rowGroup: { paddingVertical: spacing.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
