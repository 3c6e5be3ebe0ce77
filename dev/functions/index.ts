import path from 'node:path';

import { createFunctions } from '../../functions/src/create-functions';
import { createNoticeSender } from '../../functions/src/notifications/notice-sender';
import { floor } from './floor';
import { createRecordingSender } from './recording-sender';

export = {
  ...createFunctions({
    push: createRecordingSender(createNoticeSender(Date.now)),
    now: Date.now,
    // Relative to lib/, where this file is bundled to.
    dataFolders: ['../data', '../../../functions/data'].map((to) => path.join(__dirname, to)),
  }),
  floor: floor(),
};
