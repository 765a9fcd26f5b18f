export const reminders = {
  email: { title: 'By e-mail', subtitle: 'At 09:00 your time' },
  newsletter: { title: 'Monthly newsletter', subtitle: 'By e-mail on the 1st' },
  telegram: {
    connect: 'Connect',
    connectLabel: 'Connect Telegram',
    notConnected: 'Not connected',
    awaitingStart: 'Press Start in Telegram',
    connected: 'Connected',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect Telegram?',
    disconnectMessage: 'Reminders will stop arriving there. You can connect again at any time.',
  },
  phone: {
    title: 'On this phone',
    subtitles: {
      off: 'As notifications',
      on: 'Updates when you open Rowan',
      blocked: 'Needs your permission',
    },
    blockedMessage:
      'Your phone doesn’t let Rowan show notifications. Allow them in its settings, and reminders will start.',
    openSettings: 'Open phone settings',
    androidChannelName: 'Reminders',
  },
  test: {
    action: 'Send me a test reminder',
    title: 'Your reminders work',
    body: 'Real ones arrive at 09:00, a few days ahead and on the day.',
    noChannel: 'First turn on e-mail, Telegram or this phone.',
    sent: {
      email: 'Sent to your e-mail.',
      telegram: 'Sent to Telegram.',
      phone: 'Sent to this phone.',
    },
    failed: {
      email: 'We couldn’t send the e-mail.',
      telegram: 'We couldn’t reach you on Telegram.',
    },
  },
  signedOut: {
    title: 'Sign in to open this',
    message: 'Use the e-mail address that Rowan wrote to.',
    action: 'Sign in',
  },
  circleNotFound: {
    title: 'This circle isn’t here',
    message: 'It may have been deleted, or you’re signed in with an address that isn’t in it.',
    action: 'See my circles',
  },
  errors: {
    telegram_not_configured: 'Telegram reminders aren’t available here.',
    telegram_unavailable: 'Telegram isn’t answering. Please try again in a few minutes.',
  },
};
