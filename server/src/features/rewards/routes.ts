import {
  createListSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@featherline/contract/common';
import {
  perkDetailsSchema,
  perkSchema,
  pointsChangeSchema,
  pointsEntrySchema,
  rewardsSchema,
} from '@featherline/contract/rewards';
import type { ServerContext } from '../../context';
import type { Server } from '../../http/server';
import { changePoints } from './ledger';
import { createPerk, deletePerk, listPerks, updatePerk } from './perks';
import { getRewards, listPointsHistory } from './rewards';

const historyRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(pointsEntrySchema) },
};

export function registerRewardsRoutes(
  server: Server,
  { db }: ServerContext,
): void {
  server.get(
    '/rewards',
    { schema: { response: { 200: rewardsSchema } } },
    request => getRewards(db, request.user.id),
  );

  server.get('/rewards/history', { schema: historyRouteSchema }, request =>
    listPointsHistory(db, request.user.id, request.query.cursor),
  );
}

export function registerStaffRewardsRoutes(
  server: Server,
  context: ServerContext,
): void {
  const { db } = context;

  server.get(
    '/staff/clients/:id/points',
    { schema: { ...historyRouteSchema, params: idParamsSchema } },
    request => listPointsHistory(db, request.params.id, request.query.cursor),
  );

  server.post(
    '/staff/clients/:id/points',
    {
      schema: {
        params: idParamsSchema,
        body: pointsChangeSchema,
        response: { 201: pointsEntrySchema },
      },
    },
    async (request, reply) => {
      const pointsEntry = await changePoints(
        context,
        request.params.id,
        request.body,
      );
      return reply.code(201).send(pointsEntry);
    },
  );

  server.get(
    '/staff/perks',
    { schema: { response: { 200: createListSchema(perkSchema) } } },
    async () => ({ items: await listPerks(db) }),
  );

  server.post(
    '/staff/perks',
    { schema: { body: perkDetailsSchema, response: { 201: perkSchema } } },
    async (request, reply) => {
      const perk = await createPerk(db, request.body);
      return reply.code(201).send(perk);
    },
  );

  server.put(
    '/staff/perks/:id',
    {
      schema: {
        params: idParamsSchema,
        body: perkDetailsSchema,
        response: { 200: perkSchema },
      },
    },
    request => updatePerk(db, request.params.id, request.body),
  );

  server.delete(
    '/staff/perks/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deletePerk(db, request.params.id);
      return reply.code(204).send();
    },
  );
}
