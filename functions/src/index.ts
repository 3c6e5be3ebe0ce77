import path from 'node:path';

import { createFunctions } from './create-functions';
import { createNoticeSender } from './notifications/notice-sender';

export = createFunctions({
  push: createNoticeSender(Date.now),
  now: Date.now,
  dataFolders: [path.join(__dirname, '../data')],
});
