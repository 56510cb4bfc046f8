import type { Failure } from './notice';
import type { PickKind, SideName } from './picks';

/** A question or a message that the store needs shown. */
export type Prompt =
  /** Another job is running. */
  | { kind: 'queue' }
  /** The output already has content. */
  | { kind: 'overwrite'; name: string }
  /** Says why the permission is needed, before the system asks for it. */
  | { kind: 'mediaLocation' }
  /** `yes` asks again; `anyway` goes on without it. */
  | { kind: 'mediaLocationRefused' }
  /** `stale`: a snapshot that no longer shows the present. `forgotten`: one that the host has lost. */
  | {
      kind: 'pickAgain';
      name: string;
      what: PickKind;
      why: 'outOfReach' | 'stale' | 'forgotten';
      side?: SideName;
    }
  /** Whether a new pick is the very folder that a job was reading. `anyway` reads it all again. */
  | { kind: 'sameFolder'; name: string }
  /** Whether to go on with `picked` in place of `name`. */
  | { kind: 'otherPick'; name: string; picked: string }
  /** Whether two picks that the host cannot tell apart are two. */
  | { kind: 'differentPlaces'; names: string[] }
  /** Whether the original and each backup have a drive of their own. `anyway` is no. */
  | { kind: 'separateDrives'; names: string[] }
  /** Follows a no to that: whether the backups at least avoid the original's drive. */
  | { kind: 'offOriginalDrive'; name: string }
  /** Whether a backup avoids the drive that a manifest describes. `anyway` is no. */
  | { kind: 'offListedDrive'; name: string; backup: string }
  /** Whether to delete a job whose output may be cut short with nothing to show it. */
  | { kind: 'deleteUnmarked'; name: string }
  /** Only informs: the new pick is not `name`. */
  | { kind: 'wrongPick'; name: string }
  /** Only informs. */
  | { kind: 'problem'; failure: Failure };

export type Answer = 'yes' | 'no' | 'anyway';
