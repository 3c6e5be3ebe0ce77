import * as Location from 'expo-location';

import { MINUTE } from '@domain/durations';
import type { Point } from '@domain/geo';

import { permissionOf, type Permission } from './permission';

export type PositionService = {
  permission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  /** Rejects when the phone cannot tell, as with location services off. */
  current: () => Promise<Point>;
};

export const position: PositionService = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  askPermission: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  current: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Cards ask for the position unprompted, and must not raise a dialog over the deck.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
