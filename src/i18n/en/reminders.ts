export const reminders = {
  channels: { vaccines: 'Vaccine reminders', medications: 'Medication reminders' },
  openApp: 'Open Pet Life Record so that your next reminders can be set.',
  vaccines: {
    title: 'A reminder for {{pet}}',
    groupTitle: 'Reminders for {{count, number}} pets',
    petLine: '{{pet}}: {{line}}',
    upcoming_one: '{{vaccine}} is due tomorrow.',
    upcoming_other: '{{vaccine}} is due in {{count, number}} days.',
    due: '{{vaccine}} is due today.',
    overdue: '{{vaccine}} was due {{count, number}} days ago.',
  },
  denied: {
    title: 'Reminders are off',
    message: 'What is due still shows here. For reminders, allow notifications.',
  },
};
