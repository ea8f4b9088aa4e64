import { appointmentSchema } from '@featherline/contract/appointments';
import { createListSchema, idParamsSchema } from '@featherline/contract/common';
import {
  createTimeOffSchema,
  dayScheduleQuerySchema,
  dayScheduleSchema,
  flaggedAppointmentsSchema,
  scheduleChangeSchema,
  timeOffSchema,
} from '@featherline/contract/schedule';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { previewScheduleChange } from './affectedAppointments';
import { getDaySchedule } from './daySchedule';
import { listFlaggedAppointments } from './flaggedAppointments';
import { listTimeOff } from './timeOff';
import { addTimeOff, removeTimeOff } from './timeOffChanges';

export function registerScheduleRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/staff/schedule',
    {
      schema: {
        querystring: dayScheduleQuerySchema,
        response: { 200: dayScheduleSchema },
      },
    },
    request => getDaySchedule(context.db, request.query),
  );

  server.get(
    '/staff/schedule/flagged',
    { schema: { response: { 200: flaggedAppointmentsSchema } } },
    () => listFlaggedAppointments(context),
  );

  server.post(
    '/staff/schedule/preview',
    {
      schema: {
        body: scheduleChangeSchema,
        response: { 200: createListSchema(appointmentSchema) },
      },
    },
    async request => ({
      items: await previewScheduleChange(context, request.body),
    }),
  );

  server.get(
    '/staff/time-off',
    { schema: { response: { 200: createListSchema(timeOffSchema) } } },
    async () => ({
      items: await listTimeOff(context.db, context.clock.getTime()),
    }),
  );

  server.post(
    '/staff/time-off',
    { schema: { body: createTimeOffSchema, response: { 201: timeOffSchema } } },
    async (request, reply) => {
      const timeOff = await addTimeOff(context, request.body);
      return reply.code(201).send(timeOff);
    },
  );

  server.delete(
    '/staff/time-off/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await removeTimeOff(context, request.params.id);
      return reply.code(204).send();
    },
  );
}
