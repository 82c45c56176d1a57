export const activities = {
  sportNoun: { ride: 'ride', run: 'run', walk: 'walk' },
  defaultTitle: {
    morning: 'Morning {{sport}}',
    lunch: 'Lunch {{sport}}',
    afternoon: 'Afternoon {{sport}}',
    evening: 'Evening {{sport}}',
    night: 'Night {{sport}}',
  },
  scoreOf: 'Score {{score}}',
  scorePending: 'Score on its way',
  tssValue: '{{tss}} TSS',
} as const;
