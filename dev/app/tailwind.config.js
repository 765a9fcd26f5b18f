const path = require('node:path');

const productionConfig = require('../../tailwind.config');

module.exports = {
  ...productionConfig,
  // In `media` mode, NativeWind throws when the dev server injects its stylesheet into a page.
  // The palette has its own media query, so it follows the system in either mode.
  darkMode: process.env.NATIVEWIND_OS === 'web' ? 'class' : 'media',
  // Tailwind resolves relative patterns against this Expo project, not the repository.
  content: [...productionConfig.content, './dev/app/standIns/**/*.tsx'].map((pattern) =>
    path.join(__dirname, '../..', pattern),
  ),
};
