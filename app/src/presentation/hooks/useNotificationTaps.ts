import type { NotificationTarget } from '@featherline/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentUser } from './useAccount';
import { useStartBooking } from './useBooking';
import { useDeviceAdapters } from './useDeviceAdapters';

/** Opens the target of each tapped notification. Call it from a mounted screen, so that navigation is ready. */
export function useNotificationTaps(): void {
  const { notifications } = useDeviceAdapters();
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const startBooking = useStartBooking();

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    queryClient.invalidateQueries();
    if (target.type === 'slots') {
      const { serviceId, personId, staffId, date } = target;
      startBooking({ serviceId, personId, staffId, date });
    } else if (target.type === 'appointment') {
      navigation.navigate('Appointment', {
        appointmentId: target.appointmentId,
      });
    } else if (role === 'staff') {
      navigation.navigate('StaffAppointment', {
        appointmentId: target.appointmentId,
      });
    }
  });

  useEffect(
    () => notifications.subscribeToTaps(target => openTarget(target)),
    [notifications],
  );
}
