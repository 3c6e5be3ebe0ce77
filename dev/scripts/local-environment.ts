/** Switches off the tools' calls home. The Firebase CLI's message of the day has no such switch. */
export const localEnvironment = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};
