export const badges = {
  title: 'Badges',
  latest: 'Latest: {{name}}',
  unlockedOfTotal: 'of {{total}} unlocked',
  unlockedOn: 'Unlocked on {{date}}',
  locked: 'Not unlocked yet',
  howToEarn: 'How to earn it',
  howItWasEarned: 'What it takes',
  progressLabel: 'Progress',
  unlockedCell: '{{name}} {{caption}}, unlocked',
  lockedCell: '{{name}} {{caption}}, locked',
  celebration: {
    message_one: '{{name}} earned a badge',
    message_other: '{{name}} earned {{count}} badges',
    listSeparator: ', ',
  },
  progress: {
    doseCount: '{{progress}} of {{threshold}} doses',
    cityCount: '{{progress}} of {{threshold}} cities',
    favoriteCount: '{{progress}} of {{threshold}} favourites',
    milestoneCount: '{{progress}} of {{threshold}} milestones',
    expenseMonthCount: '{{progress}} of {{threshold}} months',
    weightEntryCount: '{{progress}} of {{threshold}} weights',
    daysTogether: '{{progress}} of {{threshold}} days',
  },
  items: {
    pet_created: {
      name: 'First steps',
      condition: 'Add a pet',
      story: 'The first page of {{name}}’s story.',
    },
    dose_count_1: {
      name: 'Protector',
      condition: 'Log a vaccine',
      story: 'One small jab, and {{name}} is a little safer.',
    },
    dose_count_5: {
      name: 'Fully protected',
      condition: 'Log 5 vaccine doses',
      story: 'Five doses in the book. {{name}} is in good hands.',
    },
    illness_case_count_1: {
      name: 'Brave patient',
      condition: 'Record an illness',
      story: '{{name}} was brave, and you were there.',
    },
    illness_case_recovered: {
      name: 'Recovered',
      condition: 'Recover from an illness',
      story: '{{name}} is back on all four feet.',
    },
    check_in_count_1: {
      name: 'Explorer',
      condition: 'Check in at a place',
      story: 'The first paw print on {{name}}’s map.',
    },
    city_count_2: {
      name: 'City hopper',
      condition: 'Check in at 2 cities',
      story: 'One city was not enough for {{name}}.',
    },
    city_count_5: {
      name: 'Cross-city traveller',
      condition: 'Check in at 5 cities',
      story: 'Five cities have had the pleasure of meeting {{name}}.',
    },
    check_in_beach: {
      name: 'Beach day',
      condition: 'Check in at a beach',
      story: 'Sand in {{name}}’s paws, and in everything else.',
    },
    check_in_mountain: {
      name: 'Mountain friend',
      condition: 'Check in on a mountain',
      story: '{{name}} has seen the view from the top.',
    },
    favorite_count_10: {
      name: 'Collector',
      condition: 'Mark 10 places as favourites',
      story: 'Ten places that {{name}} would go back to any day.',
    },
    diary_entry_count_1: {
      name: 'Storyteller',
      condition: 'Write a diary entry',
      story: 'It turns out that {{name}} has plenty to say.',
    },
    milestone_count_5: {
      name: 'Milestone keeper',
      condition: 'Write about 5 different milestones',
      story: 'Five of {{name}}’s big moments, kept for good.',
    },
    expense_count_1: {
      name: 'Bookkeeper',
      condition: 'Log an expense',
      story: '{{name}} is worth every bit of it.',
    },
    expense_month_count_3: {
      name: 'Steady budget',
      condition: 'Log expenses in 3 different months',
      story: 'Three months of keeping {{name}}’s books.',
    },
    weight_entry_count_10: {
      name: 'Growing up',
      condition: 'Log 10 weights',
      story: 'Ten times on the scales, and {{name}} almost sat still.',
    },
    days_together_365: {
      name: 'Anniversary',
      condition: 'Spend 365 days together',
      story: 'A whole year of you and {{name}}.',
    },
  },
};
