module.exports = require('../entry-config').appConfig({
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/icon.png' },
});
