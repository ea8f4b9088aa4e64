import type { FaceShape } from '@featherline/contract/browTryOns';
import { buildEllipsePath, type PortraitLayer } from './portraitLayer';

const FOREHEAD = 'M314 240C316 150 275 84 195 84C115 84 74 150 76 240';

export const outlinesByFaceShape: Record<FaceShape, string> = {
  oval: `${FOREHEAD}C77 290 86 335 112 372C136 405 166 428 195 428C224 428 254 405 278 372C304 335 313 290 314 240Z`,
  round: `${FOREHEAD}C72 290 78 335 104 370C128 401 162 417 195 417C228 417 262 401 286 370C312 335 318 290 314 240Z`,
  square: `${FOREHEAD}C76 285 79 325 86 356C92 380 140 414 168 420Q195 425 222 420C250 414 298 380 304 356C311 325 314 285 314 240Z`,
  heart: `${FOREHEAD}C76 290 96 330 124 370C148 404 174 431 195 431C216 431 242 404 266 370C294 330 314 290 314 240Z`,
  long: `${FOREHEAD}C79 300 86 352 110 392C132 427 164 451 195 451C226 451 258 427 280 392C304 352 311 300 314 240Z`,
};

export const NECK_OUTLINE =
  'M128 360C134 410 136 450 128 478C116 508 50 520 0 538C-50 556 -66 610 -72 680L-90 1200H480L462 680C456 610 440 556 390 538C340 520 274 508 262 478C254 450 256 410 262 360Z';

export const backHairLayers: PortraitLayer[] = [
  {
    path: 'M195 44C95 36 40 110 34 220C30 290 14 340 10 410C6 480 30 540 80 560H310C360 540 384 480 380 410C376 340 360 290 356 220C350 110 295 36 195 44Z',
    color: 'hair',
  },
  { path: buildEllipsePath(195, 390, 125, 150), color: 'hairShade', blur: 14 },
  {
    path: 'M50 210C48 290 28 345 26 410C24 460 36 500 52 524M60 290C54 340 42 380 44 430C45 465 54 495 66 516M74 350C66 390 62 440 78 500',
    color: 'hairLight',
    strokeWidth: 1.4,
    opacity: 0.4,
    isMirrored: true,
  },
];

export const neckLayers: PortraitLayer[] = [
  { path: NECK_OUTLINE, color: 'skin' },
  {
    path: 'M110 340H280L268 420Q195 500 122 420Z',
    color: 'skinShade',
    blur: 11,
    opacity: 0.85,
  },
  {
    path: 'M84 538C112 534 146 540 174 552',
    color: 'skinShade',
    strokeWidth: 5,
    blur: 4,
    opacity: 0.5,
    isMirrored: true,
  },
  {
    path: 'M-100 500H56C76 580 130 618 195 618C260 618 314 580 334 500H490V1200H-100Z',
    color: 'clothing',
  },
];

export const earLayers: PortraitLayer[] = [
  {
    path: 'M82 240C76 224 58 224 59 250C60 272 68 290 74 301C80 311 92 306 92 296Z',
    color: 'skin',
    isMirrored: true,
  },
  {
    path: 'M80 246C72 230 65 238 67 254C69 270 74 282 84 292Z',
    color: 'skinShade',
    blur: 2,
    isMirrored: true,
  },
  {
    path: buildEllipsePath(76, 318, 6, 18),
    color: 'gold',
    strokeWidth: 2.6,
    isMirrored: true,
  },
];

const HAIRLINE = 'M196 100C176 102 142 114 116 142C94 166 80 200 77 250';

export const skinLayers: PortraitLayer[] = [
  {
    path: buildEllipsePath(195, 158, 62, 32),
    color: 'skinLight',
    blur: 20,
    opacity: 0.75,
  },
  {
    path: buildEllipsePath(134, 268, 30, 13),
    color: 'skinLight',
    blur: 11,
    opacity: 0.8,
    isMirrored: true,
  },
  {
    path: buildEllipsePath(118, 300, 28, 20),
    color: 'blush',
    blur: 16,
    opacity: 0.5,
    isMirrored: true,
  },
  {
    path: buildEllipsePath(195, 398, 18, 10),
    color: 'skinLight',
    blur: 8,
    opacity: 0.7,
  },
  {
    path: HAIRLINE,
    color: 'skinShade',
    strokeWidth: 12,
    blur: 6,
    opacity: 0.7,
    isMirrored: true,
  },
];

export const frontHairLayers: PortraitLayer[] = [
  {
    path: `${HAIRLINE}C76 226 66 220 52 226C48 130 100 50 196 56Z`,
    color: 'hair',
    isMirrored: true,
  },
  {
    path: 'M160 74C122 84 94 110 76 150',
    color: 'hairLight',
    strokeWidth: 18,
    blur: 10,
    opacity: 0.6,
    isMirrored: true,
  },
  {
    path: 'M191 94C140 98 84 140 71 222M190 84C128 84 72 130 61 214M190 73C120 68 66 116 53 190M189 62C130 54 82 84 60 136',
    color: 'hairLight',
    strokeWidth: 1.2,
    opacity: 0.55,
    isMirrored: true,
  },
  {
    path: 'M195 98Q196 76 195 52',
    color: 'hairShade',
    strokeWidth: 3,
    blur: 1.5,
  },
];
