import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { defineStoredValue } from '../../data/localStore';
import type { Coordinates, DeviceLocation } from '../../domain/deviceAdapters';
import { buildDirectionsUrl } from '../../domain/directions';
import { showToast } from '../components/common/ToastHost';
import type { Mutation } from './queryTypes';
import { useDeviceAdapters } from './useDeviceAdapters';
import { useStudio } from './useStudio';

const wasLocationRequested = defineStoredValue('wasLocationRequested', false);

/** Asks for the location permission only the first time. The position goes to the maps app and nowhere else. */
async function getOrigin(
  location: DeviceLocation,
): Promise<Coordinates | null> {
  if (!(await wasLocationRequested.read())) {
    await wasLocationRequested.write(true);
    await location.requestPermission();
  }
  return location.getPosition();
}

export function useOpenDirections(): Mutation {
  const { location, systemLinks } = useDeviceAdapters();
  const { address } = useStudio();

  return useMutation({
    meta: { invalidatedKeys: [] },
    async mutationFn() {
      const origin = await getOrigin(location).catch(() => null);
      await systemLinks.openUrl(
        buildDirectionsUrl(
          Platform.OS === 'ios' ? 'apple' : 'google',
          address,
          origin,
        ),
      );
    },
    onError: () =>
      showToast(
        `We couldn’t open a maps app. The studio is at ${address}.`,
        'error',
      ),
  });
}

export function useCallPhoneNumber(): (phoneNumber: string) => void {
  const { systemLinks } = useDeviceAdapters();
  return phoneNumber =>
    systemLinks
      .openUrl(`tel:${phoneNumber}`)
      .catch(() =>
        showToast(
          `This device can’t make calls. The number is ${phoneNumber}.`,
          'error',
        ),
      );
}
