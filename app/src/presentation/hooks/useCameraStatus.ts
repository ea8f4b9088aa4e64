import { useCallback, useEffect, useRef, useState } from 'react';
import { useDeviceAdapters } from './useDeviceAdapters';

export type CameraProblem = 'denied' | 'failed';

interface CameraStatus {
  status: 'pending' | 'available' | CameraProblem;
  reportFailure: () => void;
}

/**
 * Asks for the camera permission when the screen first becomes active. Each later
 * activation checks it without a prompt, and so also retries a failed camera.
 */
export function useCameraStatus(isScreenActive: boolean): CameraStatus {
  const { camera } = useDeviceAdapters();
  const [status, setStatus] = useState<CameraStatus['status']>('pending');
  const wasRequested = useRef(false);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const permission = wasRequested.current
      ? camera.hasPermission()
      : camera.requestPermission();
    wasRequested.current = true;
    permission.then(
      isGranted => setStatus(isGranted ? 'available' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera, isScreenActive]);

  return { status, reportFailure: useCallback(() => setStatus('failed'), []) };
}
