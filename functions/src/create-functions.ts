import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { FUNCTIONS_REGION } from '@domain/calls';

import type { Dependencies } from './dependencies';

export function createFunctions(_dependencies: Dependencies): Record<string, unknown> {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '256MiB', maxInstances: 10 });

  return {};
}
