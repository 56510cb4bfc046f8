import type { Phone } from './phone';
import type { AppProcess } from './process';

/** AsyncStorage's native module, which answers through a callback. */
export function asyncStorage({ database }: Phone, app: AppProcess) {
  const withCallback =
    (name: string) =>
    (...args) => {
      const done = args.pop();
      app
        .call(database[name])(...args)
        .then(result => done(null, result), done);
    };
  const names = ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'];
  return Object.fromEntries(names.map(name => [name, withCallback(name)]));
}
