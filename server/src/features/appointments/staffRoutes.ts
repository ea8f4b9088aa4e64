import {
  appointmentSchema,
  staffBookingSchema,
  staffRescheduleSchema,
} from '@featherline/contract/appointments';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { keepAppointment } from '../schedule/flaggedAppointments';
import { getLatestAppointment } from './appointmentDetails';
import { cancelAsStaff } from './cancellation';
import { recordOutcome } from './outcome';
import { appointmentRouteSchema } from './routes';
import { bookAsStaff, rescheduleAsStaff } from './staffBooking';

export function registerStaffAppointmentRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/appointments/:id/latest',
    { schema: appointmentRouteSchema },
    request => getLatestAppointment(context.db, request.params.id),
  );

  server.post(
    '/staff/appointments',
    {
      schema: {
        body: staffBookingSchema,
        response: { 201: appointmentSchema },
      },
    },
    async (request, reply) => {
      const appointment = await bookAsStaff(context, request.body);
      return reply.code(201).send(appointment);
    },
  );

  server.post(
    '/staff/appointments/:id/reschedule',
    { schema: { ...appointmentRouteSchema, body: staffRescheduleSchema } },
    request => rescheduleAsStaff(context, request.params.id, request.body),
  );

  server.post(
    '/staff/appointments/:id/complete',
    { schema: appointmentRouteSchema },
    request => recordOutcome(context, request.params.id, 'completed'),
  );

  server.post(
    '/staff/appointments/:id/no-show',
    { schema: appointmentRouteSchema },
    request => recordOutcome(context, request.params.id, 'no_show'),
  );

  server.post(
    '/staff/appointments/:id/keep',
    { schema: appointmentRouteSchema },
    request => keepAppointment(context.db, request.params.id),
  );

  server.post(
    '/staff/appointments/:id/cancel',
    { schema: appointmentRouteSchema },
    request => cancelAsStaff(context, request.params.id),
  );
}
