import type {
  BrowTryOn,
  CreateBrowTryOnRequest,
} from '@featherline/contract/browTryOns';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../db/rows';
import { browTryOns } from '../../db/schema/appointments';
import { listActiveServices } from '../services/services';

export async function createBrowTryOn(
  { db, clock }: ServerContext,
  userId: string,
  request: CreateBrowTryOnRequest,
): Promise<BrowTryOn> {
  const recommendedService = (await listActiveServices(db)).find(service =>
    service.browStyleTags.includes(request.shapeId),
  );
  const browTryOn = getOnlyRow(
    await db
      .insert(browTryOns)
      .values({
        ...request,
        userId,
        recommendedServiceId: recommendedService?.id,
        createdAt: clock.getTime(),
      })
      .returning(),
  );
  return { ...browTryOn, createdAt: browTryOn.createdAt.toISOString() };
}
