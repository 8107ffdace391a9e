const path = require('node:path');

const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: path.join(__dirname, '../assets/favicon.png'),
  },
};
