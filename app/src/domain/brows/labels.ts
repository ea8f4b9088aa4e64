import type {
  BrowShapeId,
  BrowStyle,
  BrowTone,
  FaceShape,
} from '@featherline/contract/browTryOns';

export const labelsByBrowShape: Record<BrowShapeId, string> = {
  soft_arch: 'Soft arch',
  high_arch: 'High arch',
  natural: 'Natural',
  rounded: 'Rounded',
  straight: 'Straight',
  angled: 'Angled',
  s_curve: 'S-curve',
  lifted: 'Lifted',
};

export const labelsByBrowTone: Record<BrowTone, string> = {
  blonde: 'Blonde',
  taupe: 'Taupe',
  auburn: 'Auburn',
  soft_brown: 'Soft brown',
  dark_brown: 'Dark brown',
  black: 'Black',
};

export const labelsByFaceShape: Record<FaceShape, string> = {
  oval: 'Oval',
  round: 'Round',
  square: 'Square',
  heart: 'Heart',
  long: 'Long',
};

export function formatThickness(thickness: number): string {
  if (thickness < 0.15) {
    return 'Very fine';
  }
  if (thickness < 0.4) {
    return 'Fine';
  }
  if (thickness <= 0.6) {
    return 'Medium';
  }
  return thickness <= 0.85 ? 'Full' : 'Very full';
}

export function formatToneAndThickness({ tone, thickness }: BrowStyle): string {
  return `${labelsByBrowTone[tone]} · ${formatThickness(thickness)}`;
}
