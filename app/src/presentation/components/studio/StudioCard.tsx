import { StyleSheet, View } from 'react-native';
import { formatPeriod } from '../../../domain/zonedTime';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { useStudio } from '../../hooks/useStudio';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Text } from '../common/Text';
import { CallButton } from './CallButton';
import { DirectionsButton } from './DirectionsButton';
import { WeeklyHoursList } from './WeeklyHoursList';

export function StudioCard(): React.JSX.Element {
  const { StudioMap } = useDeviceAdapters();
  const { colorScheme } = useTheme();
  const {
    name,
    address,
    latitude,
    longitude,
    phone,
    openingHours,
    closures,
    timeZone,
  } = useStudio();

  return (
    <Card>
      {StudioMap && latitude !== null && longitude !== null && (
        <View style={styles.map}>
          <StudioMap
            title={name}
            latitude={latitude}
            longitude={longitude}
            colorScheme={colorScheme}
          />
        </View>
      )}
      <Column gap="none">
        <Text variant="heading">{name}</Text>
        <Text color="secondaryText" selectable>
          {address || 'The address is coming soon.'}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <DirectionsButton label="Get directions" grow />
        <CallButton phoneNumber={phone} />
      </Row>
      {openingHours.length > 0 && (
        <WeeklyHoursList weeklyHours={openingHours} />
      )}
      {closures.map((closure, index) => (
        <Text key={index} color="warning">
          Closed {formatPeriod(closure, timeZone)}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radius.control, overflow: 'hidden' },
});
