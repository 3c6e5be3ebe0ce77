module.exports = require('../entry-config').metroConfig(__dirname);
