import { setNextTask } from '@/engine';
import type { Platform } from '@/store/ports';
import { history } from './web/database';
import { documents } from './web/documents';
import { accelerated } from './web/hasher';
import { nextTask } from './web/nextTask';
import { service } from './web/service';
import { storage } from './web/storage';

setNextTask(nextTask);

const notNeeded = async () => true;

export const platform: Platform = {
  storage,
  accelerated,
  history,
  documents,
  permissions: {
    hasMediaLocation: notNeeded,
    requestMediaLocation: notNeeded,
    requestNotifications: notNeeded
  },
  service,
  notices: [{ kind: 'browserLimits' }],
  newId: () => crypto.randomUUID()
};
