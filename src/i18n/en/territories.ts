import type { TerritoriesErrorCode } from '@tornante/core/territories/errorCodes';

export const territories = {
  title: 'Territories',
  mapLabel: 'Map of {{groupName}}’s tiles, coloured by holder. The ranking lists every holder.',
  recenter: 'Back to the main tiles',
  zoomHint: 'Zoom in or tap an area to see its tiles',
  nothingHere: 'No tiles held here yet',
  tileCount_one: '{{count}} tile',
  tileCount_other: '{{count}} tiles',
  passCount_one: '{{count}} pass',
  passCount_other: '{{count}} passes',
  noGroups: {
    title: 'Territories are played in groups',
    description_ride: 'Join or create a group, then ride to claim tiles on its map.',
    description_run: 'Join or create a group, then run to claim tiles on its map.',
    action: 'Find a group',
  },
  noTiles: {
    title: 'The map is wide open',
    description_ride:
      'Nobody in {{groupName}} holds a tile. The next outdoor ride takes every tile it crosses.',
    description_run:
      'Nobody in {{groupName}} holds a tile. The next outdoor run takes every tile it crosses.',
    action: 'See how it works',
  },
  summary: {
    heldTiles: 'Your tiles',
    rank: 'Your rank',
    share: 'Share of map',
  },
  ranking: {
    open: 'Ranking',
    title: 'Tiles held',
    passedTiles: '{{tileCount}} crossed',
    hint: 'Tap a member to see their tiles.',
  },
  tile: {
    ownTitle: 'You hold this tile',
    title: '{{name}} holds this tile',
    toWin_ride_one: 'One more ride through here takes it.',
    toWin_ride_other: '{{count}} more rides through here take it.',
    toWin_run_one: 'One more run through here takes it.',
    toWin_run_other: '{{count}} more runs through here take it.',
    unchallenged: 'Nobody else has been here in the last {{days}} days.',
    lead_one: 'Your closest rival needs one more pass to take it.',
    lead_other: 'Your closest rival needs {{count}} more passes to take it.',
    passes: 'Passes in the last {{days}} days',
    holder: 'Holder',
  },
  rules: {
    title: 'How territories work',
    passTitle: 'Cross a tile to score a pass',
    pass_ride: 'Each tile is about 1 km (0.6 mi) across, and counts once per ride.',
    pass_run: 'Each tile is about 1 km (0.6 mi) across, and counts once per run.',
    holdTitle: 'The most passes hold it',
    hold: 'In a tie, it stays with whoever reached that number first.',
    expiryTitle: 'Passes expire after {{days}} days',
    expiry: 'Keep coming back to defend your tiles.',
    privacyTitle: 'Your front door stays private',
    privacy:
      'The start and finish of a track claim nothing. Nor do private, indoor or e-bike activities.',
  },
} as const;

export const territoriesErrors = {} as const satisfies Record<TerritoriesErrorCode, string>;
