import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';

import { photoFileSchema } from '@domain/area-format';
import { DAY } from '@domain/durations';

import type { Catalog } from './catalog';

const PHOTO_PATH = /^\/([^/]+)\/([^/]+)$/;

/** Serves `/<area id>/<digest>.webp`. Neither part can name anything but an imported photo. */
export function placePhoto(catalog: Catalog): HttpsFunction {
  return onRequest({ cors: true, invoker: 'public' }, (request, response) => {
    if (!['GET', 'HEAD'].includes(request.method)) {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const [, areaId = '', file = ''] = PHOTO_PATH.exec(request.path) ?? [];
    const root = catalog.photoFolder(areaId);
    if (root === null || !photoFileSchema.safeParse(file).success) {
      response.sendStatus(404);
      return;
    }
    response.sendFile(file, { root, maxAge: 365 * DAY, immutable: true }, (error?: Error) => {
      if (error && !response.headersSent) response.sendStatus(404);
    });
  });
}
