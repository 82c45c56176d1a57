const SHARED_COLORS = {
  /** For fills and lines. Orange text uses `primaryText`. */
  primary: '#FF7A33',
  /** Text and icons on `primary`, and on any zone, grade, medal, ghost, holder or avatar color. */
  onPrimary: '#111111',
  /** For fills. Amber text uses `warning`, whose tint is beige in the light theme. */
  warningFill: '#FFB84D',
  /** Dark in both themes: panels over a map, and their text. */
  overlay: '#111111E6',
  onOverlay: '#FFFFFF',
  onOverlaySecondary: '#C7C7C7',
  scrim: '#00000099',
  powerZones: ['#9CA3AF', '#60A5FA', '#34D399', '#FBBF24', '#FB923C', '#F87171', '#A78BFA'],
  /** Heart-rate and pace zones. */
  effortZones: ['#9CA3AF', '#60A5FA', '#34D399', '#FBBF24', '#F87171'],
  /** From flat to steepest; see `getGradeColor`. */
  grades: ['#34D399', '#FBBF24', '#FB923C', '#F87171', '#A78BFA'],
  /** Opponents in a replay. The viewer is `primary`. */
  ghosts: ['#A78BFA', '#38BDF8', '#34D399', '#F472B6'],
  /** Other members' territory tiles. The viewer is `primary`. */
  holders: ['#A78BFA', '#38BDF8', '#34D399', '#F472B6', '#FACC15', '#818CF8', '#A3E635', '#2DD4BF'],
  avatars: ['#FFB088', '#93C5FD', '#6EE7B7', '#FCD34D', '#C4B5FD', '#F9A8D4', '#67E8F9', '#BEF264'],
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  primaryText: '#B93D0B',
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F1F1F1',
  track: '#E5E5E5',
  /** The selected segment of a control, on `track`. */
  raised: '#FFFFFF',
  border: '#E5E5E5',
  divider: '#EDEDED',
  text: '#111111',
  textSecondary: '#595959',
  textTertiary: '#6B6B6B',
  success: '#047857',
  warning: '#9A5206',
  error: '#C81E1E',
  /** Text and icons on `success`, `warning` or `error`. */
  onStatus: '#FFFFFF',
  /** One color per metric, readable as text. */
  metric: {
    elevation: '#C2410C',
    power: '#7C3AED',
    heartRate: '#CC1D4B',
    speed: '#0369A1',
    cadence: '#0F766E',
    fitness: '#1D5FD0',
    fatigue: '#BE185D',
    form: '#047857',
  },
  medal: { gold: '#FFC933', silver: '#B4BAC4', bronze: '#D9934F' },
  map: {
    route: '#FF6A1A',
    routeCasing: '#FFFFFF',
    highlight: '#7C3AED',
    start: '#10B981',
    finish: '#EF4444',
    markerRing: '#FFFFFF',
    land: '#EEF0EA',
    road: '#FFFFFF',
    water: '#C5DFF0',
  },
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  primaryText: '#FF8A4C',
  page: '#050505',
  card: '#121212',
  inset: '#1E1E1E',
  track: '#262626',
  raised: '#424242',
  border: '#2A2A2A',
  divider: '#222222',
  text: '#F5F5F5',
  textSecondary: '#A8A8A8',
  textTertiary: '#8F8F8F',
  success: '#34D399',
  warning: '#FFB84D',
  error: '#F87171',
  onStatus: '#111111',
  metric: {
    elevation: '#FF8A4C',
    power: '#A78BFA',
    heartRate: '#FB7185',
    speed: '#38BDF8',
    cadence: '#2DD4BF',
    fitness: '#60A5FA',
    fatigue: '#F472B6',
    form: '#34D399',
  },
  medal: { gold: '#FFD24D', silver: '#B4BAC4', bronze: '#D4956B' },
  map: {
    route: '#FF7A33',
    routeCasing: '#050505',
    highlight: '#A78BFA',
    start: '#34D399',
    finish: '#F87171',
    markerRing: '#FFFFFF',
    land: '#16191A',
    road: '#33383B',
    water: '#12293A',
  },
};

/** The roles that keep a contrast of 4.5:1 on `page`, `card` and `inset`. */
export const TEXT_COLOR_ROLES = [
  'text',
  'textSecondary',
  'textTertiary',
  'primaryText',
  'success',
  'warning',
  'error',
] as const;

export type ForegroundRole =
  (typeof TEXT_COLOR_ROLES)[number] | 'onPrimary' | 'onStatus' | 'onOverlay' | 'onOverlaySecondary';
