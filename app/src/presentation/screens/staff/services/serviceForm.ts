import { formatPrice } from '@featherline/contract/formatting/text';
import {
  type Service,
  serviceDetailsSchema,
} from '@featherline/contract/services';
import type { z } from 'zod';
import {
  typedDuration,
  typedOptionalWholeNumber,
  typedPrice,
} from '../../../../domain/typedInput';

const { shape } = serviceDetailsSchema;

export const serviceFormSchema = serviceDetailsSchema.extend({
  durationMin: typedDuration.pipe(shape.durationMin),
  priceCents: typedPrice.pipe(shape.priceCents),
  rebookIntervalDays: typedOptionalWholeNumber.pipe(shape.rebookIntervalDays),
});

type ServiceFormValues = z.input<typeof serviceFormSchema>;

const NEW_SERVICE_VALUES: ServiceFormValues = {
  name: '',
  category: 'brow',
  durationMin: '',
  priceCents: '',
  active: true,
  browStyleTags: [],
  description: '',
  preparation: '',
  aftercare: '',
  rebookIntervalDays: '',
  requiresPatchTest: false,
};

export function getServiceFormValues(
  service: Service | undefined,
): ServiceFormValues {
  return service
    ? {
        ...service,
        durationMin: String(service.durationMin),
        priceCents: formatPrice(service.priceCents),
        rebookIntervalDays: String(service.rebookIntervalDays ?? ''),
      }
    : NEW_SERVICE_VALUES;
}
