import type { Transaction } from '../../server/src/db/connection';
import { getOnlyRow } from '../../server/src/db/rows';
import { users } from '../../server/src/db/schema/accounts';
import { perks } from '../../server/src/db/schema/rewards';
import {
  services,
  staffMembers,
  staffServices,
  studios,
} from '../../server/src/db/schema/studio';
import { demoServices } from './services';
import { type DemoArtist, demoArtists } from './team';

export const DEMO_TIME_ZONE = 'America/New_York';

export type ServiceRow = typeof services.$inferSelect;
export type SeededArtist = typeof staffMembers.$inferSelect & {
  services: ServiceRow[];
};

async function seedArtist(
  transaction: Transaction,
  artist: DemoArtist,
  menu: ServiceRow[],
  now: Date,
): Promise<SeededArtist> {
  const { firstName, lastName, email, isAdmin, weeklyHours } = artist;
  const user = getOnlyRow(
    await transaction
      .insert(users)
      .values({
        firstName,
        lastName,
        email,
        phone: '+17185550100',
        profileComplete: true,
        claimedAt: now,
        createdAt: now,
      })
      .returning(),
  );
  const staffMember = getOnlyRow(
    await transaction
      .insert(staffMembers)
      .values({ userId: user.id, displayName: firstName, isAdmin, weeklyHours })
      .returning(),
  );
  const offeredServices = menu.filter(service =>
    artist.categories.includes(service.category),
  );
  await transaction.insert(staffServices).values(
    offeredServices.map(service => ({
      staffId: staffMember.id,
      serviceId: service.id,
    })),
  );
  return { ...staffMember, services: offeredServices };
}

/** Inserts the studio, its perks, its menu and its team. */
export async function seedStudio(
  transaction: Transaction,
  now: Date,
): Promise<SeededArtist[]> {
  await transaction.insert(studios).values({
    name: 'Featherline Studio',
    timeZone: DEMO_TIME_ZONE,
    country: 'US',
    address: '214 Linden Row, Brooklyn, NY 11215',
    latitude: 40.6724,
    longitude: -73.9772,
    phone: '+17185550100',
    cancellationPolicy:
      'Cancel or reschedule for free up to 24 hours before your visit. After that, or if you miss it, we may charge half the price.',
    latePolicy:
      'We keep your time for 10 minutes. After that we may shorten or rebook your visit, so please call if you’re running late.',
  });
  await transaction.insert(perks).values([
    {
      tier: 'Bronze',
      title: 'Aftercare kit',
      description: 'A brush and cleanser sample with your first visit.',
    },
    {
      tier: 'Silver',
      title: '10% off studio products',
      description: 'Serums, gels and cleansers.',
    },
    {
      tier: 'Silver',
      title: 'Birthday brow tint',
      description: 'On us, during your birthday month.',
    },
    {
      tier: 'Gold',
      title: 'A free tidy between visits',
      description: 'Drop in for threading once a month.',
    },
  ]);
  const menu = await transaction
    .insert(services)
    .values(demoServices)
    .returning();

  const artists: SeededArtist[] = [];
  for (const artist of demoArtists) {
    artists.push(await seedArtist(transaction, artist, menu, now));
  }
  return artists;
}
