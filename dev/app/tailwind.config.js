const path = require('node:path');

const productionConfig = require('../../tailwind.config');

module.exports = {
  ...productionConfig,
  // Tailwind resolves relative patterns against this Expo project, not the repository.
  content: [...productionConfig.content, './dev/app/standIns/**/*.tsx'].map((pattern) =>
    path.join(__dirname, '../..', pattern),
  ),
};
