module.exports = require('../entry-config').appConfig({ name: 'Yeswhere (dev)' });
