import { readSuccessBody } from './responses';
import { getStudioTimeOfDay, parseStudioTime } from './studioTime';

export function postHold(client, service, localStart, fields) {
  return client.post('/appointments/hold', {
    serviceId: service.id,
    start: parseStudioTime(localStart),
    ...fields,
  });
}

export async function createHold(client, service, localStart, fields) {
  return readSuccessBody(await postHold(client, service, localStart, fields));
}

export async function bookAppointment(client, service, localStart, fields) {
  const hold = await createHold(client, service, localStart, fields);
  return readSuccessBody(await client.post(`/appointments/${hold.id}/confirm`));
}

export function createRescheduleHold(client, appointment, localStart) {
  return createHold(client, { id: appointment.serviceId }, localStart, {
    replacedAppointmentId: appointment.id,
  });
}

export function postReschedule(client, appointment, hold) {
  return client.post(`/appointments/${appointment.id}/reschedule`, {
    holdId: hold.id,
  });
}

export async function rescheduleAppointment(client, appointment, localStart) {
  const hold = await createRescheduleHold(client, appointment, localStart);
  return readSuccessBody(await postReschedule(client, appointment, hold));
}

export async function cancelAppointment(client, appointment) {
  return readSuccessBody(
    await client.post(`/appointments/${appointment.id}/cancel`),
  );
}

export async function getAppointment(client, appointment) {
  return readSuccessBody(await client.get(`/appointments/${appointment.id}`));
}

export async function listAppointmentIds(client, period) {
  const { items } = readSuccessBody(
    await client.get('/appointments', { period }),
  );
  return items.map(appointment => appointment.id);
}

/** Lists the free starts of one date as `HH:mm` in the studio's zone. */
export async function listSlotTimes(client, service, date, query) {
  const { days } = readSuccessBody(
    await client.get('/slots', { serviceId: service.id, ...query }),
  );
  return days.find(day => day.date === date).startTimes.map(getStudioTimeOfDay);
}

/** Books through the staff route, which accepts any time. `studio` is the result of `createBookableStudio`. */
export async function bookAsStaff(
  { staff, staffMember, service, client },
  localStart,
  fields,
) {
  return readSuccessBody(
    await staff.post('/staff/appointments', {
      ownerId: client.id,
      serviceId: service.id,
      staffId: staffMember.id,
      start: parseStudioTime(localStart),
      ...fields,
    }),
  );
}

export async function createCompletedAppointment(
  studio,
  localStart = '2027-01-03 10:00',
  fields,
) {
  const appointment = await bookAsStaff(studio, localStart, fields);
  return readSuccessBody(
    await studio.staff.post(`/staff/appointments/${appointment.id}/complete`),
  );
}
