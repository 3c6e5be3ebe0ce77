import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export type WatchConnection = (onChange: (online: boolean) => void) => () => void;

export const watchConnection: WatchConnection = (onChange) => {
  // An unknown state counts as online: a call that fails does less harm than one never tried.
  const report = (state: NetworkState): void => onChange(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
};
