import {resourceTypeColors} from './tokens';

const lightColors = {
  brand: '#FF7F50',
  accent: '#C23E16',
  onAccent: '#FFFFFF',
  accentSurface: '#FFF1EA',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  neutralSurface: '#EFEFEF',
  text: '#222222',
  textSecondary: '#666666',
  divider: '#E8E8E8',
  outline: '#DADADA',
  inputBorder: '#8A8A8A',
  success: '#17703F',
  successSurface: '#E4F5EA',
  warning: '#8A5300',
  warningSurface: '#FFF3DC',
  danger: '#B3261E',
  dangerSurface: '#FDECEA',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  resourceTiles: Record<
    keyof typeof resourceTypeColors,
    {icon: string; surface: string}
  >;
  basemap: Record<
    'land' | 'water' | 'park' | 'road' | 'highway' | 'building' | 'boundary',
    string
  >;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  resourceTiles: {
    pantry: {icon: resourceTypeColors.pantry, surface: '#FFF1EA'},
    meal_site: {icon: resourceTypeColors.meal_site, surface: '#E0F3F1'},
    school_program: {
      icon: resourceTypeColors.school_program,
      surface: '#EEEAFC',
    },
    mobile: {icon: resourceTypeColors.mobile, surface: '#E6EEFC'},
    other: {icon: resourceTypeColors.other, surface: '#EEEFF1'},
  },
  basemap: {
    land: '#F3F1EC',
    water: '#BCDDF3',
    park: '#D6EBCB',
    road: '#FFFFFF',
    highway: '#FBE3B0',
    building: '#E9E6DF',
    boundary: '#B9B4A8',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    brand: '#FF7F50',
    accent: '#FF9A73',
    onAccent: '#222222',
    accentSurface: '#3A241B',
    background: '#121214',
    surface: '#1E1E20',
    neutralSurface: '#2E2E32',
    text: '#F2F2F3',
    textSecondary: '#A9A9B0',
    divider: '#323236',
    outline: '#45454A',
    inputBorder: '#808088',
    success: '#7BD8A0',
    successSurface: '#17301F',
    warning: '#F5C26B',
    warningSurface: '#382B12',
    danger: '#FF9C94',
    dangerSurface: '#3D1D1B',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  resourceTiles: {
    pantry: {icon: '#FF9A73', surface: '#3A241B'},
    meal_site: {icon: '#5CCFC2', surface: '#14312E'},
    school_program: {icon: '#B5A2F5', surface: '#2B2545'},
    mobile: {icon: '#8DB4F7', surface: '#1B2A45'},
    other: {icon: '#B4B9C3', surface: '#2E3034'},
  },
  basemap: {
    land: '#26272B',
    water: '#17293A',
    park: '#22342A',
    road: '#3B3C42',
    highway: '#574B36',
    building: '#2E2F34',
    boundary: '#5E6068',
  },
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** Each pair has a contrast ratio of at least 4.5:1 in both themes. */
export const toneColors: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  neutral: {foreground: 'textSecondary', background: 'neutralSurface'},
  accent: {foreground: 'accent', background: 'accentSurface'},
  success: {foreground: 'success', background: 'successSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
};
