export const medications = {
  listSeparator: ', ',
  describe: {
    daily: 'Every day at {{times}}',
    everyDays: 'Every {{days, number}} days at {{times}}',
    from: 'From {{from}}',
    fromTo: '{{from}} to {{to}}',
    noDoses: 'No doses logged yet',
    given_one: '{{given, number}} of {{count, number}} dose given',
    given_other: '{{given, number}} of {{count, number}} doses given',
    skipped: '{{number, number}} skipped',
    missed: '{{number, number}} not logged',
  },
};
