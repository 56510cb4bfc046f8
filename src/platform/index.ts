import { uuid } from 'expo';
import type { Platform } from '@/store/ports';
import { documents } from './android/documents';
import { accelerated } from './android/hasher';
import { history } from './android/history';
import { permissions } from './android/permissions';
import { service } from './android/service';
import { storage } from './android/storage';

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
