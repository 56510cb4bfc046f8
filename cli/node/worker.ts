import { parentPort } from 'node:worker_threads';
import { tasks, type Tasks } from './tasks';

let answered = Promise.resolve();

parentPort?.on('message', ([name, ...values]: [keyof Tasks, ...unknown[]]) => {
  answered = answered.then(async () =>
    parentPort?.postMessage(await Reflect.apply(tasks[name], undefined, values))
  );
});
