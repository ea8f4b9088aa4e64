import type { ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { StudioMapProps } from '../domain/deviceAdapters';
import { hasGoogleMapsApiKey } from './buildSettings';

const REGION_SPAN_DEGREES = 0.005;

function StudioMap({
  latitude,
  longitude,
  title,
  colorScheme,
}: StudioMapProps): React.JSX.Element {
  return (
    <View
      accessible
      role="img"
      aria-label={`Map showing ${title}`}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        style={StyleSheet.absoluteFill}
        region={{
          latitude,
          longitude,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
      >
        <Marker coordinate={{ latitude, longitude }} />
      </MapView>
    </View>
  );
}

/** Returns null on Android without a Google Maps key, where `MapView` would crash the app. */
export function getStudioMap(): ComponentType<StudioMapProps> | null {
  return Platform.OS === 'android' && !hasGoogleMapsApiKey() ? null : StudioMap;
}
