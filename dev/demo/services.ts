import type { services } from '../../server/src/db/schema/studio';

const BROW_PREPARATION =
  'Let your brows grow for three weeks. Pause retinol and exfoliating acids around them for five days.';
const TINT_PREPARATION =
  'Come with clean skin. Skip self-tan for three days and retinol for five days before your visit.';
const LASH_PREPARATION =
  'Come without eye make-up and take out contact lenses. Skip caffeine beforehand, as it makes eyelids flutter.';
const SHAPING_AFTERCARE =
  'Avoid make-up, heat and sun on the area for 24 hours. Leave stray hairs for your next visit.';
const TINT_AFTERCARE =
  'Keep the area dry for 24 hours. Oil cleansers and exfoliants fade the colour sooner.';
const EXTENSION_AFTERCARE =
  'Keep your lashes dry for 24 hours, and wait 48 hours before swimming or a sauna. Wash them daily with an oil-free cleanser and brush them gently.';

export const demoServices: (typeof services.$inferInsert)[] = [
  {
    name: 'Signature Brow Shape',
    category: 'brow',
    durationMin: 45,
    priceCents: 6000,
    browStyleTags: ['soft_arch', 'rounded'],
    description:
      'Brow mapping, wax and tweeze for a shape that suits your face. Lasts about four weeks.',
    preparation: BROW_PREPARATION,
    aftercare: SHAPING_AFTERCARE,
    rebookIntervalDays: 28,
  },
  {
    name: 'Brow Threading',
    category: 'brow',
    durationMin: 20,
    priceCents: 2800,
    browStyleTags: ['angled', 'straight'],
    description:
      'A quick, precise tidy with cotton thread. Kind to sensitive skin.',
    preparation: BROW_PREPARATION,
    aftercare: SHAPING_AFTERCARE,
    rebookIntervalDays: 21,
  },
  {
    name: 'Brow Tint',
    category: 'brow',
    durationMin: 20,
    priceCents: 3000,
    description:
      'Custom-mixed colour that picks up fine hairs for a fuller look. Lasts three to four weeks.',
    preparation: TINT_PREPARATION,
    aftercare: TINT_AFTERCARE,
    rebookIntervalDays: 28,
    requiresPatchTest: true,
  },
  {
    name: 'Henna Brows',
    category: 'brow',
    durationMin: 50,
    priceCents: 7000,
    browStyleTags: ['natural'],
    description:
      'Stains the skin for up to two weeks and the hair for six. Includes a shape.',
    preparation: TINT_PREPARATION,
    aftercare: TINT_AFTERCARE,
    rebookIntervalDays: 42,
    requiresPatchTest: true,
  },
  {
    name: 'Brow Lamination',
    category: 'brow',
    durationMin: 60,
    priceCents: 9500,
    browStyleTags: ['high_arch', 'lifted'],
    description:
      'Sets hairs in a brushed-up, fuller shape for six to eight weeks. Includes a shape.',
    preparation: BROW_PREPARATION,
    aftercare:
      'Keep your brows dry and free of make-up for 24 hours. Then brush them into place and oil them each evening.',
    rebookIntervalDays: 49,
  },
  {
    name: 'Microblading',
    category: 'brow',
    durationMin: 150,
    priceCents: 55000,
    browStyleTags: ['s_curve'],
    description:
      'Fine semi-permanent hair strokes that last 12 to 18 months. For adults only.',
    preparation:
      'Avoid caffeine and alcohol for 24 hours, and retinol and tanning for two weeks.',
    aftercare:
      'Keep your brows dry and skip the gym, pools and sun for 10 days. Apply the balm twice a day and let any flakes fall by themselves.',
    requiresPatchTest: true,
  },
  {
    name: 'Lash Lift',
    category: 'lash',
    durationMin: 60,
    priceCents: 9000,
    description: 'Curls your own lashes from the root for six to eight weeks.',
    preparation: LASH_PREPARATION,
    aftercare:
      'Keep your lashes dry and free of mascara for 24 hours. Avoid steam for 48 hours.',
    rebookIntervalDays: 49,
  },
  {
    name: 'Lash Tint',
    category: 'lash',
    durationMin: 25,
    priceCents: 3500,
    description: 'Darker lashes without mascara for about four weeks.',
    preparation: LASH_PREPARATION,
    aftercare: TINT_AFTERCARE,
    rebookIntervalDays: 28,
    requiresPatchTest: true,
  },
  {
    name: 'Classic Full Set',
    category: 'lash',
    durationMin: 105,
    priceCents: 15000,
    description:
      'One extension on each natural lash, for soft, everyday length.',
    preparation: LASH_PREPARATION,
    aftercare: EXTENSION_AFTERCARE,
  },
  {
    name: 'Hybrid Full Set',
    category: 'lash',
    durationMin: 120,
    priceCents: 18000,
    description:
      'Classic extensions mixed with light fans, for a textured, wispy line.',
    preparation: LASH_PREPARATION,
    aftercare: EXTENSION_AFTERCARE,
  },
  {
    name: 'Volume Full Set',
    category: 'lash',
    durationMin: 135,
    priceCents: 21500,
    description:
      'Handmade fans of very fine extensions, for a full, dramatic look.',
    preparation: LASH_PREPARATION,
    aftercare: EXTENSION_AFTERCARE,
  },
  {
    name: 'Lash Fill',
    category: 'lash',
    durationMin: 60,
    priceCents: 7500,
    description:
      'Replaces grown-out extensions. Best every two to three weeks.',
    preparation: LASH_PREPARATION,
    aftercare: EXTENSION_AFTERCARE,
    rebookIntervalDays: 21,
  },
];
