const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};
