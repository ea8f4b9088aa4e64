import type {
  CreateServiceRequest,
  Service,
  ServiceRemoval,
  UpdateServiceRequest,
} from '@featherline/contract/services';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { appointments } from '../../db/schema/appointments';
import { services } from '../../db/schema/studio';
import { ApiError, requireRecord } from '../../http/ApiError';
import { runScheduleTransaction } from '../slots/scheduleTransaction';

const selectServices = defineQuery(db =>
  db
    .select()
    .from(services)
    .orderBy(services.category, services.sequenceNumber)
    .prepare('select_services'),
);

/** Lists all services in menu order, inactive ones included. */
export function listServices(db: Executor): Promise<Service[]> {
  return selectServices(db).execute();
}

export async function listActiveServices(db: Executor): Promise<Service[]> {
  return (await listServices(db)).filter(service => service.active);
}

const selectService = defineQuery(db =>
  db
    .select()
    .from(services)
    .where(eq(services.id, sql.placeholder('serviceId')))
    .prepare('select_service'),
);

export async function getActiveService(
  db: Executor,
  serviceId: string,
): Promise<Service> {
  const [row] = await selectService(db).execute({ serviceId });
  const service = requireRecord(row, 'service');
  if (!service.active) {
    throw new ApiError(
      'service_inactive',
      `${service.name} is no longer on the menu`,
    );
  }
  return service;
}

export async function createService(
  db: Executor,
  request: CreateServiceRequest,
): Promise<Service> {
  return getOnlyRow(await db.insert(services).values(request).returning());
}

export function updateService(
  context: ServerContext,
  serviceId: string,
  changes: UpdateServiceRequest,
): Promise<Service> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const [service] = await transaction
      .update(services)
      .set({ ...changes, updatedAt: now })
      .where(eq(services.id, serviceId))
      .returning();
    return requireRecord(service, 'service');
  });
}

/** A service with appointments is deactivated instead, so that they keep their record. */
export function removeService(
  context: ServerContext,
  serviceId: string,
): Promise<ServiceRemoval> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const [appointment] = await transaction
      .select({ id: appointments.id })
      .from(appointments)
      .where(eq(appointments.serviceId, serviceId))
      .limit(1);
    if (appointment) {
      await transaction
        .update(services)
        .set({ active: false, updatedAt: now })
        .where(eq(services.id, serviceId));
      return { outcome: 'deactivated' };
    }
    await transaction.delete(services).where(eq(services.id, serviceId));
    return { outcome: 'deleted' };
  });
}
