import { useState } from 'react';
import { Platform, View } from 'react-native';
import Config from 'react-native-config';
import type { MapMarkerProps, MapViewProps } from 'react-native-maps';

export function Marker(props: MapMarkerProps) {
  return <View testID="marker" {...props} />;
}

/** Replaces react-native-maps. */
export default function MapView(props: MapViewProps) {
  const isAndroid = Platform.OS === 'android';
  const [creationOnlyProps] = useState(
    isAndroid ? { userInterfaceStyle: props.userInterfaceStyle } : {},
  );
  if (isAndroid && !Config.GOOGLE_MAPS_API_KEY) {
    throw new Error('Crash: API key not found');
  }
  return <View testID="map" {...props} {...creationOnlyProps} />;
}
