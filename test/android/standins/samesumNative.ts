import { nativeFiles } from './nativeFiles';
import type { Phone } from './phone';
import type { AppProcess } from './process';

/** The Kotlin module. `native.test.ts` holds its functions to the Kotlin source. */
export function samesumNative(phone: Phone, app: AppProcess) {
  const { resolver } = phone;

  function openBriefly(uri: string) {
    const descriptor = resolver.open(uri, 'r');
    descriptor.close();
    return descriptor;
  }

  return {
    createDocument: (name: string, mimeType: string) =>
      phone.showPicker(app).then(choice => {
        if (!choice) return null;
        const { provider, entry } = choice;
        const suffix = mimeType === 'text/plain' && !name.endsWith('.txt') ? '.txt' : '';
        const path = entry.children ? `${entry.path}/${name}${suffix}` : entry.path;
        return resolver.grant(provider, entry.volume.make(path, false));
      }),
    queryChildren: (uri: string) => resolver.queryChildren(uri),
    queryDocument: (uri: string) => resolver.queryDocument(uri),
    realPath(uri: string) {
      const { pipe, entry } = openBriefly(uri);
      const mount = entry.volume === phone.internal ? 'emulated/0' : entry.volume.id;
      const { copiesIn } = resolver.providers.find(each => uri.includes(each.authority));
      if (pipe) return 'pipe:[4711]';
      return copiesIn ? `${copiesIn}/${entry.name}` : `/mnt/user/0/${mount}/${entry.path}`;
    },
    sync(uri: string) {
      const { pipe, entry } = openBriefly(uri);
      if (pipe) throw new Error('ErrnoException: fsync failed: EINVAL (Invalid argument)');
      phone.synced.push(entry.path);
    },
    mounts: () =>
      [phone.card, phone.usb]
        .filter(({ mounted, partition }) => mounted && partition)
        .map(
          each => `/dev/block/vold/public:${each.partition} /mnt/media_rw/${each.id} exfat rw 0 0`
        ),
    volumeLabel: (uuid: string | null) =>
      (uuid ? [phone.card, phone.usb].find(({ id }) => id === uuid) : phone.internal)?.label ??
      null,
    providerLabel: (authority: string) =>
      resolver.providers.find(each => each.authority === authority).label,
    grants: () => [...resolver.grants],
    releaseGrant: (uri: string) => void resolver.grants.delete(uri),
    ...nativeFiles(phone),
    sleep: (ms: number) => (ms > 0 ? new Promise(wake => app.afterSystemDelay(wake, ms)) : null),
    keepAwake: (awake: boolean) => void (app.awake = awake)
  };
}
