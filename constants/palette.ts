const light = {
  background: '#FDFBF7',
  surface: '#FFFFFF',
  border: '#E9E3DA',
  /** The outline or track of an unselected control: at least 3:1 against `surface`. */
  control: '#8A9189',
  text: '#2D3648',
  textMuted: '#5C635C',
  primary: '#46706C',
  onPrimary: '#FFFFFF',
  danger: '#A8435A',
  tintBirthday: '#FFE8DA',
  tintAnniversary: '#FCE4E9',
  tintHoliday: '#E0ECF3',
  tintEvent: '#E3EDE9',
  tintNeutral: '#F1EADF',
};

export type Palette = typeof light;
export type PaletteColor = keyof Palette;

const dark: Palette = {
  background: '#1A1C19',
  surface: '#272A26',
  border: '#383C36',
  control: '#737A71',
  text: '#F1F0EA',
  textMuted: '#AEB5AB',
  primary: '#9DBEBB',
  onPrimary: '#1A1C19',
  danger: '#F4ACB7',
  tintBirthday: '#4A382D',
  tintAnniversary: '#47313A',
  tintHoliday: '#2C3B47',
  tintEvent: '#2F403C',
  tintNeutral: '#3B372F',
};

/** The source of every colour. tailwind.config.js exposes `tintBirthday` as `bg-tint-birthday`. */
export const palettes = { light, dark };

export const tints = ['birthday', 'anniversary', 'holiday', 'event', 'neutral'] as const;
export type Tint = (typeof tints)[number];

export const tintColors: Record<Tint, PaletteColor> = {
  birthday: 'tintBirthday',
  anniversary: 'tintAnniversary',
  holiday: 'tintHoliday',
  event: 'tintEvent',
  neutral: 'tintNeutral',
};

/** The logo has the same colours in both themes. */
export const logoColors = {
  lightLeaf: '#9DBEBB',
  darkLeaf: '#46706C',
  orangeBerry: '#D9694F',
  redBerry: '#A8435A',
  pinkBerry: '#F4ACB7',
};
