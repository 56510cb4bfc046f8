import { InteractionManager } from 'react-native-web';
import { setNextTask } from '@/engine';
import type { Platform } from '@/store/ports';
import { history } from './web/database';
import { documents } from './web/documents';
import { accelerated } from './web/hasher';
import { nextTask } from './web/nextTask';
import { service } from './web/service';
import { storage } from './web/storage';

setNextTask(nextTask);
// With no deadline, a list waits for idle time to draw its rows, and a busy browser may give none.
InteractionManager.setDeadline(25);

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
