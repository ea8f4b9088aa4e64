import { Router } from 'express';

export function createNotificationRouter(api) {
  const router = Router();

  router.post('/devices', (request, response) =>
    response.json({ pushToken: `push-${request.token}` }),
  );

  router.get('/notifications', (_request, response) =>
    response.json({ items: api.pushes }),
  );

  router.post('/notifications/acknowledge', (request, response) => {
    api.pushes = api.pushes.filter(({ id }) => !request.body.ids.includes(id));
    response.sendStatus(204);
  });

  return router;
}
