// Each dev entry is a small Expo project of its own, two folders below the app that it runs.
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { expo } = require('../app.json');

/** The app's own settings, with its asset paths seen from an entry's folder. */
function appConfig(overrides) {
  const rebased = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../../assets/'));
  // Route types are generated at the root, where the routes are.
  return { ...rebased, experiments: { ...expo.experiments, typedRoutes: false }, ...overrides };
}

function metroConfig(entryFolder) {
  return { ...getDefaultConfig(entryFolder), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { appConfig, metroConfig };
