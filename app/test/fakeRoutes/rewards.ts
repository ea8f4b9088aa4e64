import { randomUUID } from 'node:crypto';
import { REVIEW_EDIT_DAYS } from '@featherline/contract/reviews';
import { Router } from 'express';
import { addMinutes } from '../fixtures';
import { FakeApiError } from './FakeApiError';

export function createRewardsRouter(api) {
  const router = Router();

  router.get('/rewards', (request, response) => {
    const { points, tier } = request.user;
    response.json({
      points,
      lifetimePoints: points,
      tier,
      nextTier: 'Silver',
      pointsToNextTier: 500 - points,
      tierProgress: points / 500,
      perks: [],
    });
  });

  router.post('/reviews', (request, response) => {
    const appointment = api.appointments.find(
      ({ id }) => id === request.body.appointmentId,
    );
    if (appointment.status !== 'completed') {
      throw new FakeApiError(
        'appointment_not_completed',
        'You can rate a visit once it’s completed',
      );
    }
    if (appointment.review) {
      throw new FakeApiError(
        'review_exists',
        'You’ve already rated this visit',
      );
    }
    appointment.review = {
      ...request.body,
      id: randomUUID(),
      ownerId: request.user.id,
      createdAt: api.now,
      editableUntil: addMinutes(api.now, REVIEW_EDIT_DAYS * 24 * 60),
    };
    response.status(201).json(appointment.review);
  });

  return router;
}
