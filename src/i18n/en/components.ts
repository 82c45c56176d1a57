export const components = {
  loading: 'Loading',
  loadingMore: 'Loading more',
  endOfList: 'That’s everything',
  errorTitle: 'This didn’t load',
  offlineTitle: 'No connection',
  offlineBanner: 'You’re offline. Saved data only.',
  unreachableBanner: 'Can’t reach Tornante. Working offline.',
  requiredField: 'This can’t be empty.',
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  aboutMetric: 'About {{title}}',
  explainHint: 'Explains this number',
  elevationSummary: 'Elevation profile over {{distance}}, between {{min}} and {{max}} {{unit}}',
  zoneNumber: 'Z{{number}}',
  zoneSummary: 'Zone {{number}}, {{name}}, {{range}}: {{duration}}, {{percent}}%',
  metrics: {
    normalizedPower: {
      title: 'Normalized power (NP)',
      meaning:
        'The steady power that would have tired you as much as this ride did. Hard surges cost more than easy stretches save, so NP gives them more weight than a plain average does.',
      guide: 'NP close to your average means an even effort. A wide gap means a punchy ride.',
    },
    intensityFactor: {
      title: 'Intensity factor (IF)',
      meaning:
        'How hard the ride was for you: normalized power divided by your FTP. An hour flat out is about 1.00.',
      guide:
        'Under 0.75: recovery\n0.75 to 0.85: endurance\n0.85 to 0.95: tempo\nOver 0.95: race effort',
    },
    tss: {
      title: 'Training stress score (TSS)',
      meaning:
        'How long and how hard you went, in one number. An hour at your limit is 100. It comes from power where possible, and is otherwise estimated from your time in each heart-rate zone.',
      guide:
        'Under 150: recovered by tomorrow\n150 to 300: still tired tomorrow\nOver 300: allow two days or more',
    },
    ftp: {
      title: 'Functional threshold power (FTP)',
      meaning:
        'The highest power you can hold for about an hour. Your power zones, intensity and training stress are all measured against it.',
      guide: 'Not sure of yours? Take 95% of your best 20-minute power.',
    },
    fitness: {
      title: 'Fitness',
      meaning:
        'Your daily training stress, averaged over about six weeks. It builds slowly while you train and fades slowly while you rest.',
      guide: 'Watch the trend more than the number. A rise of 3 to 5 a week is sustainable.',
    },
    fatigue: {
      title: 'Fatigue',
      meaning:
        'Your daily training stress, averaged over about a week. It jumps after a hard day and drops quickly with rest.',
      guide: 'Fatigue above fitness means you’re building. Far above it, you need a break.',
    },
    form: {
      title: 'Form',
      meaning: 'Fitness minus fatigue: how fresh you are today.',
      guide:
        'Above +5: fresh\n−10 to +5: neutral\n−30 to −10: training productively\nBelow −30: time to rest',
    },
    score: {
      title: 'Score',
      meaning:
        'How big an outing this was for you, from 0 to 100. It adds up training load against your last six weeks, the personal bests you set and the climbs you took on.',
      guide:
        'Load: 35 for your usual effort, up to 70\nBests: 8 a medal, up to 24\nClimbs: up to 20',
    },
    climbScore: {
      title: 'Climb score',
      meaning:
        'A climb’s height gain in metres times its average gradient. A climb counts from 20 m (66 ft) of gain at 3% or more.',
      guide:
        'VAM is your climbing speed: height gained in an hour. 600 m/h (2,000 ft/h) is a steady pace, and 1,000 m/h (3,300 ft/h) is strong.',
    },
  },
} as const;
