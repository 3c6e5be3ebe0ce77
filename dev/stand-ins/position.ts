import type { Permission } from '@/device/permission';
import type { PositionService } from '@/device/position';
import type { Point } from '@domain/geo';

/** A phone that stands still. Its owner says yes when first asked. */
export function fixedPosition(point: Point, initially: Permission = 'unasked'): PositionService {
  let permission = initially;
  return {
    permission: () => Promise.resolve(permission),
    askPermission: () => {
      if (permission === 'unasked') permission = 'granted';
      return Promise.resolve(permission);
    },
    current: () => Promise.resolve(point),
  };
}
