import type { Coordinates } from './deviceAdapters';

export function buildDirectionsUrl(
  mapsApp: 'apple' | 'google',
  address: string,
  origin: Coordinates | null,
): string {
  const destination = encodeURIComponent(address);
  const originText = origin && `${origin.latitude},${origin.longitude}`;
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}${origin ? `&saddr=${originText}` : ''}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}${origin ? `&origin=${originText}` : ''}`;
}
