import { HOLD_DURATION_MINUTES } from '@featherline/contract/appointments';
import { SLOT_UNAVAILABLE_MESSAGE } from '@featherline/contract/errors';
import { Router } from 'express';
import { addMinutes } from '../fixtures';
import { FakeApiError } from './FakeApiError';

export function createAppointmentRouter(api) {
  const router = Router();

  function deleteHolds(predicate) {
    api.appointments = api.appointments.filter(
      appointment => appointment.status !== 'held' || !predicate(appointment),
    );
  }

  function listOwnAppointments(user) {
    return api.appointments.filter(
      appointment => appointment.ownerId === user.id,
    );
  }

  function getOwnAppointment(request) {
    const appointment = listOwnAppointments(request.user).find(
      ({ id }) => id === request.params.id,
    );
    if (!appointment) {
      throw new FakeApiError('not_found', 'We couldn’t find that visit');
    }
    return appointment;
  }

  function listFreeDays(user) {
    const takenStarts = api.appointments
      .filter(
        ({ status, ownerId }) =>
          status === 'booked' || (status === 'held' && ownerId !== user.id),
      )
      .map(appointment => appointment.start);
    return api.slotDays.map(day => ({
      ...day,
      startTimes: day.startTimes.filter(start => !takenStarts.includes(start)),
    }));
  }

  function bookHold(user, holdId, notes = '') {
    const hold = listOwnAppointments(user).find(({ id }) => id === holdId);
    if (!hold) {
      throw new FakeApiError('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE);
    }
    return Object.assign(hold, {
      status: 'booked',
      holdExpiresAt: null,
      notes,
    });
  }

  function cancelAppointment(appointment, rescheduled) {
    return Object.assign(appointment, {
      status: 'cancelled',
      cancelledBy: 'client',
      cancelledAt: api.now,
      rescheduled,
    });
  }

  router.use((_request, _response, next) => {
    deleteHolds(hold => hold.holdExpiresAt <= api.now);
    next();
  });

  router.get('/slots', (request, response) =>
    response.json({
      timeZone: api.studio.timeZone,
      days: listFreeDays(request.user),
    }),
  );

  router.get('/appointments', (request, response) => {
    const items = listOwnAppointments(request.user).filter(
      ({ status, end, rescheduled }) => {
        const period =
          status === 'booked' && end > api.now ? 'upcoming' : 'past';
        return (
          status !== 'held' && !rescheduled && period === request.query.period
        );
      },
    );
    response.json({ items, nextCursor: null });
  });

  router.get('/appointments/:id/latest', (request, response) => {
    const { originalAppointmentId } = getOwnAppointment(request);
    const chain = api.appointments.filter(
      appointment =>
        appointment.originalAppointmentId === originalAppointmentId,
    );
    response.json(chain.find(({ rescheduled }) => !rescheduled));
  });

  router.post('/appointments/hold', (request, response) => {
    const { serviceId, start, replacedAppointmentId } = request.body;
    if (
      !listFreeDays(request.user).some(day => day.startTimes.includes(start))
    ) {
      throw new FakeApiError('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE);
    }
    deleteHolds(hold => hold.ownerId === request.user.id);
    const replaced = api.appointments.find(
      ({ id }) => id === replacedAppointmentId,
    );
    const hold = api.addAppointment({
      owner: request.user,
      service: api.services.find(({ id }) => id === serviceId),
      start,
      status: 'held',
      holdExpiresAt: addMinutes(api.now, HOLD_DURATION_MINUTES),
      ...(replaced && {
        replacedAppointmentId,
        originalAppointmentId: replaced.originalAppointmentId,
      }),
    });
    response.status(201).json(hold);
  });

  router.post('/appointments/:id/release', (request, response) => {
    deleteHolds(hold => hold.id === request.params.id);
    response.sendStatus(204);
  });

  router.post('/appointments/:id/confirm', (request, response) =>
    response.json(
      bookHold(request.user, request.params.id, request.body?.notes),
    ),
  );

  router.post('/appointments/:id/reschedule', (request, response) => {
    const replacement = bookHold(
      request.user,
      request.body.holdId,
      request.body.notes,
    );
    cancelAppointment(getOwnAppointment(request), true);
    response.json(replacement);
  });

  router.post('/appointments/:id/cancel', (request, response) =>
    response.json(cancelAppointment(getOwnAppointment(request), false)),
  );

  return router;
}
