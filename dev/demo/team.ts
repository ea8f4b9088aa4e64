import type { ServiceCategory } from '@featherline/contract/services';
import type { Shift } from '@featherline/contract/staffMembers';
import { testLogins } from './testLogins';

export interface DemoArtist {
  firstName: string;
  lastName: string;
  email: string;
  isAdmin?: boolean;
  categories: ServiceCategory[];
  weeklyHours: Shift[];
}

function buildShifts(days: number[], start: string, end: string): Shift[] {
  return days.map(day => ({ day, start, end }));
}

export const demoArtists: DemoArtist[] = [
  {
    firstName: 'Imani',
    lastName: 'Brooks',
    email: testLogins.owner.email,
    isAdmin: true,
    categories: ['brow', 'lash'],
    weeklyHours: [
      ...buildShifts([1, 2, 3, 4, 5], '09:00', '13:00'),
      ...buildShifts([1, 2, 3, 4, 5], '14:00', '17:00'),
    ],
  },
  {
    firstName: 'Maya',
    lastName: 'Chen',
    email: testLogins.artist.email,
    categories: ['brow'],
    weeklyHours: [
      ...buildShifts([2, 3, 4, 5], '10:00', '18:00'),
      ...buildShifts([6], '09:00', '16:00'),
    ],
  },
  {
    firstName: 'Sofia',
    lastName: 'Reyes',
    email: 'sofia@example.com',
    categories: ['lash'],
    weeklyHours: [
      ...buildShifts([1, 3, 4], '12:00', '20:00'),
      ...buildShifts([6], '09:00', '17:00'),
    ],
  },
  {
    firstName: 'Noor',
    lastName: 'Haddad',
    email: 'noor@example.com',
    categories: ['brow', 'lash'],
    weeklyHours: [
      ...buildShifts([2, 4, 5], '13:00', '20:00'),
      ...buildShifts([0], '11:00', '16:00'),
    ],
  },
];
