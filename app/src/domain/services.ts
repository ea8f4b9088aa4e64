import {
  formatDuration,
  formatPrice,
} from '@featherline/contract/formatting/text';
import {
  type Service,
  type ServiceCategory,
  serviceCategorySchema,
} from '@featherline/contract/services';

export const labelsByCategory: Record<ServiceCategory, string> = {
  brow: 'Brows',
  lash: 'Lashes',
};

export function groupByCategory(
  services: Service[],
): { title: string; services: Service[] }[] {
  return serviceCategorySchema.options
    .map(category => ({
      title: labelsByCategory[category],
      services: services.filter(service => service.category === category),
    }))
    .filter(group => group.services.length > 0);
}

export function formatServiceTerms({
  durationMin,
  priceCents,
}: Pick<Service, 'durationMin' | 'priceCents'>): string {
  return `${formatDuration(durationMin)} · ${formatPrice(priceCents)}`;
}
