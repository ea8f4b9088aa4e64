import type { BrowTone } from '@featherline/contract/browTryOns';
import type { HairShade } from '../../domain/brows/browPaths';

export const hairColorsByTone: Record<BrowTone, Record<HairShade, string>> = {
  blonde: { light: '#C4966A', medium: '#A0704A', dark: '#70482D' },
  taupe: { light: '#8F7563', medium: '#6E5647', dark: '#4D392F' },
  auburn: { light: '#9A5530', medium: '#7A3A1F', dark: '#522413' },
  soft_brown: { light: '#774E36', medium: '#573524', dark: '#3A2116' },
  dark_brown: { light: '#4E3425', medium: '#362218', dark: '#22140E' },
  black: { light: '#2B2321', medium: '#171213', dark: '#0A0808' },
};

export const portraitColors = {
  backdrop: '#D9B3B4',
  backdropGlow: '#F5E0DA',
  skin: '#E4B08E',
  skinLight: '#F7D3B8',
  skinShade: '#BC7F5F',
  skinLine: '#8F5540',
  blush: '#DE7F75',
  eyeshadow: '#A8675A',
  eyeWhite: '#F8F0EB',
  iris: '#6E4527',
  irisLight: '#B07C42',
  lash: '#22130F',
  highlight: '#FFFFFF',
  upperLip: '#B0565A',
  lowerLip: '#C96D6D',
  lipLine: '#74303A',
  hair: '#33201B',
  hairShade: '#1E110F',
  hairLight: '#7A5040',
  gold: '#E6BC6A',
  clothing: '#7B2450',
};

/** Colours that lie over the camera's picture, and so are the same in both themes. */
export const cameraColors = {
  /** Opaque enough for a text contrast of 4.5 over a white picture. */
  control: '#171014E6',
  track: '#FFFFFF66',
  selection: '#F2A7C414',
  mappingLine: '#FFFFFF',
  mappingLineEdge: '#17101440',
};

/** `color` is `#RRGGBB` and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
