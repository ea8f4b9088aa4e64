export interface ThemeColors {
  background: string;
  surface: string;
  /** The ground of elements that float over a screen: the tab bar and sheets. */
  elevatedSurface: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  /** The ground of the sign-in header, which stays dark in both themes. */
  brand: string;
  onBrand: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The border of a control that has no other visible edge. */
  outline: string;
  skeleton: string;
  shadow: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  error: string;
  errorContainer: string;
  bronze: string;
  silver: string;
  gold: string;
  onTier: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      background: '#FFFFFF',
      surface: '#F8F4F2',
      elevatedSurface: '#FFFFFF',
      primary: '#7B2450',
      onPrimary: '#FFFFFF',
      primaryContainer: '#F7E6EC',
      brand: '#7B2450',
      onBrand: '#FFFFFF',
      text: '#23161C',
      secondaryText: '#6B5A62',
      divider: '#EAE0DE',
      outline: '#94838B',
      skeleton: '#F0E8E6',
      shadow: '#23161C24',
      success: '#1E6B48',
      successContainer: '#E3F3EA',
      warning: '#85540A',
      warningContainer: '#FBF0DC',
      error: '#B3261E',
      errorContainer: '#FCE9E7',
      bronze: '#EBC3A3',
      silver: '#DAD8E0',
      gold: '#EED48C',
      onTier: '#2B1A12',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      background: '#171014',
      surface: '#251B21',
      elevatedSurface: '#30232B',
      primary: '#F2A7C4',
      onPrimary: '#33091F',
      primaryContainer: '#44202F',
      brand: '#521735',
      onBrand: '#FAF3F5',
      text: '#FAF3F5',
      secondaryText: '#BFAEB6',
      divider: '#3D2F37',
      outline: '#8C7A83',
      skeleton: '#2E2229',
      shadow: '#00000080',
      success: '#7FD6A8',
      successContainer: '#173326',
      warning: '#F0C274',
      warningContainer: '#3A2B12',
      error: '#FFB4AB',
      errorContainer: '#451A17',
      bronze: '#6B4129',
      silver: '#4D4B58',
      gold: '#66501A',
      onTier: '#FFF6EE',
    },
  },
};
