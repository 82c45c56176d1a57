import type { HistoryErrorCode } from '@tornante/core/history/errorCodes';

export const history = {
  home: {
    greeting: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    todayLabel: 'Today: {{advice}}. Form {{form}}. {{reason}}',
    addActivity: 'Add an activity',
    importFile: 'Import a file',
    emptyTitle: 'No activities yet – link a source or import a file',
    syncingTitle: 'Your history is on its way',
    emptyDescription_ride: 'Your rides get a score, and your fitness curve starts to climb.',
    emptyDescription_run: 'Your runs get a score, and your fitness curve starts to climb.',
    recentActivities: 'Recent activities',
    newMedals: 'New medals',
  },
  fitness: {
    title: 'Fitness curve',
    period: 'Last 90 days',
    change: '{{change}} in 90 days',
    ctl: 'Fitness',
    atl: 'Fatigue',
    tsb: 'Form',
    dayLoad: '{{day}} · {{tss}} TSS',
    provisionalNote:
      'Provisional until {{date}}. Fitness starts from zero, so it reads low for your first 42 days.',
    provisionalPastNote: 'Shaded: your first 42 days, when fitness was still catching up.',
    chartSummary: 'Fitness curve: from {{startCtl}} to {{ctl}} over the last 90 days',
    flatSummary: 'Fitness curve: flat at zero',
    dayValue: '{{day}}: fitness {{ctl}}, fatigue {{atl}}, form {{tsb}}',
    noRecentActivities:
      'The curve covers the last 90 days, and none of your activities fall in them.',
    noLoadTitle: 'No training load yet',
    noLoad_ride: 'The curve needs power and your FTP, or heart rate and your maximum heart rate.',
    noLoad_run: 'The curve needs runs with heart rate, and your maximum heart rate.',
    editThresholds: 'Check your numbers',
  },
  advice: {
    push: 'Time to push',
    hold: 'Hold steady',
    rest: 'Time to rest',
    restart: 'Ease back in',
  },
  form: {
    inactive: 'You have no recent training load. Start easy.',
    detraining: 'You’re fully rested, and your fitness is slipping.',
    fresh: 'You’re fresh. It’s a good day to go hard.',
    neutral: 'Training and recovery are in balance. Carry on.',
    productive: 'You’re tired but getting fitter. Don’t add more.',
    overloaded: 'Fatigue is far above fitness. Take an easy day or two.',
  },
  week: {
    title: 'This week',
    lastWeek: 'Last week',
    lastWeekValue: 'vs {{value}}',
    distance: 'Distance',
    time: 'Time',
    noTime: '0 min',
    elevation: 'Elevation',
    statLabel: '{{label}}: {{value}} this week, {{lastValue}} last week',
    chartLabel: 'Time per day this week: {{days}}',
  },
  powerBests: {
    title: 'Power bests',
    curveTitle: 'Power curve',
    unit: 'Unit',
    watts: 'Watts',
    wattsPerKg: 'W/kg',
    allTime: 'All time',
    recent: 'Last 90 days',
    bestsTitle: 'Best efforts',
    bestsHint: 'Tap a best to open its ride.',
    bestLabel: '{{period}}, {{duration}}: {{value}} on {{date}}',
    missingLabel: '{{period}}, {{duration}}: none yet',
    missing: { allTime: 'Not yet', recent: 'None' },
    pointValue: '{{duration}}: all time {{allTime}}, last 90 days {{recent}}',
    emptyTitle: 'No power bests yet',
    emptyDescription:
      'Import a ride recorded with a power meter or a smart trainer to set your first.',
    ftpTitle: 'Time to raise your FTP?',
    firstFtpTitle: 'Set your FTP from this ride?',
    ftpMessage:
      'Your 20 min best of {{best}} on {{date}} points to an FTP of {{suggested}}. Yours is set to {{current}}.',
    firstFtpMessage: 'Your 20 min best of {{best}} on {{date}} points to an FTP of {{suggested}}.',
    ftpAction: 'Set FTP to {{suggested}}',
    ftpSaved: 'Your new FTP applies from today.',
  },
  medals: {
    title: 'Medals',
    total_one: 'medal earned',
    total_other: 'medals earned',
    kind: {
      gauntletWin: 'Gauntlets',
      powerBest: 'Power',
      distanceBest: 'Distance',
      climbBest: 'Climbs',
    },
    emptyTitle: 'No medals yet',
    emptyDescription_ride:
      'Every personal best earns one: your best power, longest ride and hardest climb, and each Gauntlet you win.',
    emptyDescription_run:
      'Every personal best earns one: your longest run and hardest climb, and each Gauntlet you win.',
  },
  medal: {
    count_one: '{{count}} medal',
    count_other: '{{count}} medals',
    activity: '{{sport}} · {{day}}',
    powerBest: '{{duration}} power',
    distanceBest: { ride: 'Longest ride', run: 'Longest run', walk: 'Longest walk' },
    climbBest: 'Hardest climb',
    climbPoints: '{{score}} pts',
    gauntletWin: 'Won {{name}}',
  },
} as const;

export const historyErrors = {
  yearLimitReached:
    'You already have {{maxCount}} activities in {{year}}, the most a year can hold.',
  streamTooLarge: 'This recording is too long to store. Split it into shorter files.',
  invalidCrop: 'That would leave nothing of the activity. Keep a longer part.',
} as const satisfies Record<HistoryErrorCode, string>;
