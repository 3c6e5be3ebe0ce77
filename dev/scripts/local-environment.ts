/** Keeps every tool that the scripts start from calling home. */
export const localEnvironment = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};
