import { useQuery, useQueryClient } from '@tanstack/react-query';
import { synchronizeDevice } from '../../data/deviceSync/synchronizeDevice';
import { useDeviceAdapters } from './useDeviceAdapters';

const SYNC_INTERVAL_MS = 30_000;
const DEVICE_SYNC_KEY = 'deviceSync';

/** Synchronizes the device as a query, so that it runs at launch, on foreground, after every write and at an interval. */
export function useDeviceSync(): void {
  const deviceAdapters = useDeviceAdapters();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: [DEVICE_SYNC_KEY],
    refetchInterval: SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
    async queryFn() {
      const result = await synchronizeDevice(deviceAdapters);
      if (result.pushCount > 0) {
        queryClient.invalidateQueries({
          predicate: query => query.queryKey[0] !== DEVICE_SYNC_KEY,
        });
      }
      return result;
    },
  });
}
