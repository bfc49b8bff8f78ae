export const weight = {
  latest: 'Latest · {{date}}',
  changeSince: '{{change}} since {{date}}',
  unchangedSince: 'Same as {{date}}',
  history: 'History',
  chart: 'Weight chart from {{from}} to {{to}}. Lowest {{lowest}}, highest {{highest}}.',
  singleEntryHint: 'Add another weight to see the trend.',
  ranges: { title: 'Chart range', threeMonths: '3 months', year: 'Year', all: 'All' },
  empty: {
    title: 'No weights yet',
    message: 'Weigh {{name}} now and then to see the trend.',
    action: 'Add the first weight',
  },
  form: {
    addTitle: 'Add weight',
    editTitle: 'Edit weight',
    weight: 'Weight',
    date: 'Date',
    first: '{{name}}’s first weigh-in',
    previous: 'Last time {{weight}}',
    trend: 'Recent trend',
    tip: 'No pet scales? Weigh yourself holding {{name}}, then take away your own weight.',
  },
};
