import { uuid } from 'expo';
import { setNextTask } from '@/engine';
import type { Platform } from '@/store/ports';
import { documents } from './android/documents';
import { accelerated } from './android/hasher';
import { history } from './android/history';
import { native } from './android/native';
import { permissions } from './android/permissions';
import { service } from './android/service';
import { storage } from './android/storage';

// Timers stop in the background unless the service runs, and an export or a cancel has no service.
setNextTask(() => native.sleep(0));

export const platform: Platform = {
  storage,
  accelerated,
  history,
  documents,
  permissions,
  service,
  notices: [],
  newId: () => uuid.v4()
};
