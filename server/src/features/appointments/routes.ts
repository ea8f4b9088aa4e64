import {
  appointmentSchema,
  appointmentsQuerySchema,
  confirmHoldSchema,
  holdSlotSchema,
  rescheduleSchema,
} from '@featherline/contract/appointments';
import { createPageSchema, idParamsSchema } from '@featherline/contract/common';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import {
  getAppointment,
  getLatestAppointment,
  requireOwner,
} from './appointmentDetails';
import { cancelAsClient } from './cancellation';
import { confirmHold, rescheduleAppointment } from './clientBooking';
import { holdSlot, releaseHold } from './holds';
import { listAppointments } from './listAppointments';

export const appointmentRouteSchema = {
  params: idParamsSchema,
  response: { 200: appointmentSchema },
};

export function registerAppointmentRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/appointments',
    {
      schema: {
        querystring: appointmentsQuerySchema,
        response: { 200: createPageSchema(appointmentSchema) },
      },
    },
    request => listAppointments(context, request.user.id, request.query),
  );

  server.get(
    '/appointments/:id',
    { schema: appointmentRouteSchema },
    async request =>
      requireOwner(
        await getAppointment(context.db, request.params.id),
        request.user.id,
      ),
  );

  server.get(
    '/appointments/:id/latest',
    { schema: appointmentRouteSchema },
    async request =>
      requireOwner(
        await getLatestAppointment(context.db, request.params.id),
        request.user.id,
      ),
  );

  server.post(
    '/appointments/hold',
    { schema: { body: holdSlotSchema, response: { 201: appointmentSchema } } },
    async (request, reply) => {
      const hold = await holdSlot(context, request.user.id, request.body);
      return reply.code(201).send(hold);
    },
  );

  server.post(
    '/appointments/:id/release',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await releaseHold(context, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );

  server.post(
    '/appointments/:id/confirm',
    {
      schema: { ...appointmentRouteSchema, body: confirmHoldSchema.nullish() },
    },
    request =>
      confirmHold(
        context,
        request.user.id,
        request.params.id,
        request.body?.notes,
      ),
  );

  server.post(
    '/appointments/:id/reschedule',
    { schema: { ...appointmentRouteSchema, body: rescheduleSchema } },
    request =>
      rescheduleAppointment(
        context,
        request.user.id,
        request.params.id,
        request.body,
      ),
  );

  server.post(
    '/appointments/:id/cancel',
    { schema: appointmentRouteSchema },
    request => cancelAsClient(context, request.user.id, request.params.id),
  );
}
