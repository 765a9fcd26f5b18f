export const settings = {
  app: 'The app',
  circle: 'Your circle',
  reminders: 'Reminders',
  language: 'Language',
  noChannel: {
    title: 'You could miss a birthday',
    message: 'Reminders by e-mail and Telegram are both off.',
    action: 'Turn on e-mail',
  },
  profile: {
    title: 'Your profile',
    setupTitle: 'Welcome',
    nameLabel: 'What is your name?',
    nameHint: 'This is how your circles see you.',
    nameRequired: 'Please tell us your name.',
    countryLabel: 'Where do you live?',
    countryHint: 'Circles you create show this country’s holidays.',
    countryRequired: 'Please choose your country.',
    timeZoneLabel: 'Your time zone',
    timeZoneHint: 'Reminders arrive at 09:00 your time.',
    timeZoneRequired: 'Please choose your time zone.',
    channelsLabel: 'How shall we remind you?',
    listsFailed: 'Countries and time zones didn’t load',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Rowan?',
    message:
      'Everything you saved stays in your circles. Unfinished drafts are removed from this phone.',
    confirm: 'Yes, sign out',
  },
};
