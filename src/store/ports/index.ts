import type { AcceleratedHasher, Storage } from '@/engine';
import type { FileRef, FolderRef, HostNotice, Language } from '@/types';

/** The part of AsyncStorage that history needs. Each call is atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type DocumentKind = 'manifest' | 'text' | 'json';

/** Pickers resolve with null when cancelled, and reject when they fail. */
export interface Documents {
  pickFolder(): Promise<FolderRef | null>;
  pickManifest(): Promise<FileRef | null>;
  /** The create-document picker. It may return a file that already has content. */
  create(suggestedName: string, kind: DocumentKind): Promise<FileRef | null>;
  /** A private file that `Storage.write` can fill for `share`. */
  createTemporary(name: string): Promise<FileRef>;
  /** Called once a created file has its final content. A browser downloads it now. */
  deliver(file: FileRef): Promise<void>;
  share(file: FileRef, kind: DocumentKind): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  /** Gives up access to every earlier pick but these. It never touches the user's files. */
  keepOnly(uris: ReadonlySet<string>): Promise<void>;
}

export interface Permissions {
  /** Whether photos and videos are read with their location bytes intact. */
  hasMediaLocation(): Promise<boolean>;
  requestMediaLocation(): Promise<boolean>;
  /** Asks if the user has not been asked yet; resolves with whether notifications will show. */
  requestNotifications(): Promise<boolean>;
}

export type JobAction = 'pause' | 'resume' | 'cancel';

export interface JobMessage {
  jobId: string;
  /** The name of the notification channel, in the user's language. */
  channel: string;
  title: string;
  body: string;
}

export interface JobStatus extends JobMessage {
  /** False for a paused job, which keeps its notification but must not keep the device awake. */
  working: boolean;
  /** From 0 to 100; null while unknown. */
  percent: number | null;
  actions: { action: JobAction; label: string }[];
}

export interface ServiceEvent {
  jobId: string;
  /** `open`: a notification was tapped. `timeLimit`: the system will soon end background work. */
  action: JobAction | 'open' | 'timeLimit';
}

/** Keeps a job alive and visible outside the app. Calls take effect in order and never reject. */
export interface JobService {
  /** Shows or replaces the one ongoing notification. Called about once a second. */
  show(status: JobStatus): Promise<void>;
  /** Removes the ongoing notification and lets the process rest. */
  stop(): Promise<void>;
  /** Says that a job finished or failed. */
  announce(message: JobMessage): Promise<void>;
  /** Called once, from the entry file, before any screen exists. */
  listen(handle: (event: ServiceEvent) => Promise<void>): void;
}

export interface Platform {
  storage: Storage;
  accelerated: AcceleratedHasher;
  history: KeyValueStore;
  documents: Documents;
  permissions: Permissions;
  service: JobService;
  /** For every job that reads a folder here. */
  notices: HostNotice[];
  newId(): string;
}

export interface StoreOptions {
  platform: Platform;
  deviceLanguage: Language;
}
