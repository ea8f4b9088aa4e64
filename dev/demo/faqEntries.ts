import type { FaqEntryDetails } from '@featherline/contract/faq';

export const demoFaqEntries: FaqEntryDetails[] = [
  {
    question: 'Where can I park?',
    answer:
      'There’s metered parking on Linden Row, and a garage two minutes away on 7th Avenue.',
  },
  {
    question: 'Which payment methods do you accept?',
    answer:
      'You pay at the studio after your visit, by card, Apple Pay, Google Pay or cash.',
  },
  {
    question: 'Do you sell gift cards?',
    answer: 'Yes, at the front desk, for any amount. They never expire.',
  },
  {
    question: 'Do you take walk-ins?',
    answer:
      'For threading and tints, when an artist is free. Booking in the app is the only way to be sure of a time.',
  },
  {
    question: 'Is the studio wheelchair accessible?',
    answer: 'Yes. We’re on the ground floor, with a step-free entrance.',
  },
  {
    question: 'Do you fill extensions from another salon?',
    answer:
      'Yes, if at least half of them are still in place. Otherwise we’ll suggest a new set.',
  },
];
