import type {
  BrowTryOn,
  CreateBrowTryOnRequest,
} from '@featherline/contract/browTryOns';
import { sendJson } from '../apiClient';

export function createBrowTryOn(
  request: CreateBrowTryOnRequest,
): Promise<BrowTryOn> {
  return sendJson('POST', '/brow-try-ons', request);
}
