import { parentPort } from 'node:worker_threads';
import { tasks, type Tasks } from './tasks';

parentPort?.on('message', ([name, ...values]: [keyof Tasks, ...unknown[]]) => {
  parentPort?.postMessage(Reflect.apply(tasks[name], undefined, values));
});
