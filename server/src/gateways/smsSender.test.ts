import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createWebhookSmsSender } from './smsSender';

const MESSAGE = { to: '+12125550147', text: '123456 is your code' };

async function startWebhook(statusCode) {
  const requests = [];
  const webhook = fastify().post('/', (request, reply) => {
    requests.push({
      authorization: request.headers.authorization,
      body: request.body,
    });
    reply.code(statusCode).send();
  });
  onTestFinished(() => webhook.close());
  return {
    url: await webhook.listen({ host: '127.0.0.1', port: 0 }),
    requests,
  };
}

test('posts the message with the Bearer token', async () => {
  const { url, requests } = await startWebhook(200);

  await createWebhookSmsSender(url, 'gateway-token').send(MESSAGE);

  expect(requests).toEqual([
    { authorization: 'Bearer gateway-token', body: MESSAGE },
  ]);
});

test('rejects when the gateway responds with an error', async () => {
  const { url } = await startWebhook(502);

  await expect(createWebhookSmsSender(url).send(MESSAGE)).rejects.toThrow(
    'status 502',
  );
});
