import { existsSync, readdirSync, readFileSync, realpathSync, statSync } from 'node:fs';
import { basename, dirname, posix, sep } from 'node:path';
import type { Description } from '@/engine';

const MOUNT_TABLE = '/proc/self/mountinfo';
const LABELS = '/dev/disk/by-label';

interface Mount {
  /** `major:minor`, equal for all mounts of one file system. */
  volume: string;
  /** The folder of the file system that is shown at `point`. */
  root: string;
  point: string;
  type: string;
  source: string;
}

const unescaped = (field: string) =>
  field.replace(/\\(\d{3})/g, (_, octal: string) => String.fromCharCode(parseInt(octal, 8)));

function parseMount(line: string): Mount {
  const fields = line.split(' ').map(unescaped);
  const [, , volume, root, point] = fields;
  const [type, source] = fields.slice(fields.indexOf('-') + 1);
  return { volume, root, point, type, source };
}

const holds = (folder: string, path: string) =>
  folder === '/' || path === folder || path.startsWith(`${folder}/`);

/** The whole disks under a partition, an encrypted or logical volume, or a disk. */
function disksUnder(sysfsLink: string): string[] {
  const node = realpathSync(sysfsLink);
  if (existsSync(`${node}/partition`)) return disksUnder(dirname(node));
  const lower = readdirSync(`${node}/slaves`);
  if (lower.length === 0) return [basename(node)];
  return lower.flatMap(name => disksUnder(`${node}/slaves/${name}`));
}

/** A volume with no disk to be found under it, such as a network share, counts as a device. */
function deviceOf({ volume, type, source }: Mount): string {
  if (type === 'zfs') return `pool ${source.split('/')[0]}`;
  try {
    // Btrfs and most FUSE volumes have a number of their own, and name their device as the source.
    const named = volume.startsWith('0:') && statSync(source).isBlockDevice();
    const link = named ? `class/block/${basename(realpathSync(source))}` : `dev/block/${volume}`;
    return [...new Set(disksUnder(`/sys/${link}`))].sort().join('+');
  } catch {
    return volume;
  }
}

function labelOf(source: string): string | undefined {
  try {
    const device = realpathSync(source);
    const link = readdirSync(LABELS).find(name => realpathSync(`${LABELS}/${name}`) === device);
    return link && decodeURIComponent(link.replaceAll('\\x', '%'));
  } catch {
    return undefined;
  }
}

const realPath = (path: string) => realpathSync.native(path).split(sep).join('/');

/** Where paths really are, from Linux's table of mounts. Other systems give only the real path. */
export class Mounts {
  private readonly mounts = existsSync(MOUNT_TABLE)
    ? readFileSync(MOUNT_TABLE, 'utf8').split('\n').filter(Boolean).map(parseMount)
    : [];
  private readonly devices = new Map<Mount, string>();

  locate(path: string): Pick<Description, 'device' | 'place'> {
    const real = realPath(path);
    const mount = this.mountOf(real);
    if (!mount) return { place: real };
    if (!this.devices.has(mount)) this.devices.set(mount, deviceOf(mount));

    // A bind mount is traced back to the mount that shows the most of its file system.
    const inner = posix.join(mount.root, posix.relative(mount.point, real));
    const [widest = mount] = this.mounts
      .filter(({ volume, root }) => volume === mount.volume && holds(root, inner))
      .sort((a, b) => a.root.length - b.root.length);
    return {
      device: this.devices.get(mount),
      place: posix.join(widest.point, posix.relative(widest.root, inner))
    };
  }

  /** Such as "EOS_DIGITAL (/dev/sdb1)", or "nas:/photos". */
  volumeName(path: string): string | undefined {
    const source = this.mountOf(realPath(path))?.source;
    if (!source || !/[/:]/.test(source)) return undefined;
    const label = labelOf(source);
    return label ? `${label} (${source})` : source;
  }

  /** Of two mounts at one point, the later hides the earlier. */
  private mountOf(real: string): Mount | undefined {
    return this.mounts
      .filter(({ point }) => holds(point, real))
      .sort((a, b) => a.point.length - b.point.length)
      .at(-1);
  }
}
