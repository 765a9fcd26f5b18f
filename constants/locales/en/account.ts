export const account = {
  sectionTitle: 'Your data',
  export: {
    title: 'Export my data',
    hint: 'A copy of everything you can read',
    message: 'People, dates and stories from all your circles, in a file that is yours to keep.',
    withPhotos: 'Everything, with photos',
    withPhotosHint: 'ZIP file',
    withoutPhotos: 'Without photos',
    withoutPhotosHint: 'JSON file',
    first: 'Save a copy first',
  },
  deletion: {
    title: 'Delete account',
    removed: 'Deleted for good',
    removedDetails: 'Your profile, your private stories and your place in every circle.',
    kept: 'Stays with your circles',
    keptDetails: 'The people, dates and shared stories you added, signed “Former member”.',
    ownedTitle: 'Circles you own',
    ownedMessage: 'Before you go, hand each one to another member or delete it.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted',
  },
  privacy: {
    title: 'Privacy',
    headline: 'No ads. Nothing sold.',
    introduction: 'Rowan has no advertising, tracking or analytics.',
    circle: {
      title: 'Only members see a circle',
      text: 'People join only with an invite link. Other members see your name, never your e-mail address.',
    },
    stories: {
      title: 'Private stays private',
      text: 'A private story and its photos are shown only to you and the people you pick, not even to the owner. Photos are stored without their location.',
    },
    profile: {
      title: 'What we know about you',
      text: 'Your e-mail address, name, language, country and time zone, and your Telegram chat if you connect it. When you ask for a sign-in code, we keep your IP address for about an hour to stop abuse.',
    },
    server: {
      title: 'Where it’s kept',
      text: 'On the Rowan server, with a copy on your phone that is removed when you sign out. It isn’t end-to-end encrypted, so whoever runs the server could open it and its backups.',
    },
    messages: {
      title: 'What we send',
      text: 'Reminders go by e-mail or Telegram and the newsletter by e-mail, if you leave them on. They hold names, dates and shared stories, never private ones. From your contacts, only those you choose leave the phone.',
    },
    control: {
      title: 'It’s yours',
      text: 'Export everything or delete your account at any time. Deleted people, dates and stories can be restored for 30 days, and then they are erased, except from older backups.',
    },
  },
  errors: {
    owns_circles: 'First transfer or delete the circles you own.',
  },
};
