/** The colors of the sunset illustrations, which are the same in both themes. */
export const ARTWORK_COLORS = {
  horizon: '#FFC46B',
  sun: '#FFF3D9',
  farRidge: '#F7843C',
  nearRidge: '#E35A1E',
  mountainTop: '#B5330F',
  mountainBase: '#6E1A0E',
} as const;
