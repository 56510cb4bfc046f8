import type { Child } from '@/engine';
import { SEPARATOR } from './messages';
import { Scout } from './scout';
import {
  entriesOf,
  FILES_PER_CALL,
  KINDS,
  listingOf,
  stampsOf,
  type Listing,
  type Stamps,
  type SurveyRules
} from './survey';
import type { Threads } from './threads';

/** Up to this many files, a message to a worker costs more than their stamps do. */
const FEW_FILES = 24;

export interface Walks extends SurveyRules {
  /** The folders that the job will walk. */
  roots: string[];
}

function addStamps(files: Child[], { numbers, hashes }: Stamps): void {
  const digests = hashes.split(SEPARATOR);
  files.forEach((file, at) => {
    if (Number.isNaN(numbers[at * 2])) return;
    file.size = numbers[at * 2];
    file.modified = numbers[at * 2 + 1];
    file.hash = digests[at] || undefined;
  });
}

const childrenOf = (folder: string, { names, kinds }: Listing): Child[] =>
  names.split(SEPARATOR, kinds.length).map((name, at) => ({
    name,
    uri: `${folder}/${name}`,
    kind: KINDS[kinds[at] as keyof typeof KINDS],
    size: null,
    modified: null,
    hash: undefined
  }));

/** `Storage.list`. Listing a root begins a walk, which is given nothing that was listed before it. */
export class Lister {
  private readonly scouts = new Map<string, Scout>();
  private readonly innermostFirst: string[];

  constructor(
    private readonly threads: Threads,
    private readonly walks?: Walks
  ) {
    this.innermostFirst = [...(walks?.roots ?? [])].sort((a, b) => b.length - a.length);
  }

  async list(folder: string): Promise<Child[]> {
    const scout = this.scoutFor(folder);
    const scouted = await scout?.take(folder);
    const listing = scouted ?? listingOf(entriesOf(folder), null);
    const children = childrenOf(folder, listing);
    const files = children.filter(({ kind }) => kind === 'file');
    if (listing.stamps) addStamps(files, listing.stamps);
    else if (files.length <= FEW_FILES)
      addStamps(
        files,
        stampsOf(
          folder,
          files.map(({ name }) => name),
          false
        )
      );
    else await this.stampInParts(folder, files, Boolean(scouted && scout?.rules.hashing));
    return children;
  }

  private scoutFor(folder: string): Scout | undefined {
    const root = this.innermostFirst.find(root => folder === root || folder.startsWith(`${root}/`));
    if (root === undefined || !this.walks) return undefined;
    if (folder === root) {
      const earlier = this.scouts.get(root);
      earlier?.stop();
      // A later walk only counts, or looks for changes.
      const hashing = this.walks.hashing && !earlier;
      this.scouts.set(root, new Scout(root, this.threads, { ...this.walks, hashing }));
    }
    return this.scouts.get(root);
  }

  /** A few parts at a time, so that lanes and a cancel do not wait behind a whole folder. */
  private stampInParts(folder: string, files: Child[], hashing: boolean) {
    let next = 0;
    return Promise.all(
      Array.from({ length: this.threads.maxCalls }, async () => {
        while (next < files.length) {
          const part = files.slice(next, (next += FILES_PER_CALL));
          const names = part.map(({ name }) => name).join(SEPARATOR);
          addStamps(part, await this.threads.call('stamps', folder, names, hashing));
        }
      })
    );
  }
}
