import { words } from '@/lang';
import type { Documents } from '@/store/ports';
import type { FileRef, Language } from '@/types';
import { withPrintFonts } from '../common/printFonts';
import { addFile, addFolder, createFile, fileAt, keepOnly } from './picks';
import { warmUp } from './workers';

// A file input, because directory handles leave out files whose names they distrust.
function choose(what: 'folder' | 'file') {
  warmUp();
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    webkitdirectory: what === 'folder',
    hidden: true
  });
  document.body.append(input);
  return new Promise<File[] | null>(resolve => {
    input.onchange = input.oncancel = ({ type }) => {
      resolve(type === 'cancel' ? null : Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** A browser names a folder only through the paths of its files. */
const folderNameOf = (files: File[]) =>
  files.length > 0
    ? files[0].webkitRelativePath.split('/', 1)[0]
    : words[document.documentElement.lang as Language].emptyFolder;

async function download({ uri, displayName }: FileRef) {
  const href = URL.createObjectURL(await fileAt(uri));
  Object.assign(document.createElement('a'), { href, download: displayName }).click();
  URL.revokeObjectURL(href);
}

let printed: HTMLIFrameElement | undefined;

// On the web, expo-print ignores the HTML that it is given and prints the app's own page.
async function print(name: string, html: string) {
  printed?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    title: name,
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
    hidden: true
  });
  printed = frame;
  await new Promise(loaded => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // A hidden frame loads no font by itself.
  await Promise.allSettled(Array.from(frame.contentDocument?.fonts ?? [], font => font.load()));
  frame.contentWindow?.print();
}

export const documents: Documents = {
  async pickFolder() {
    const files = await choose('folder');
    return files && addFolder(folderNameOf(files), files);
  },
  async pickManifest() {
    const [file] = (await choose('file')) ?? [];
    return file ? addFile(file) : null;
  },
  create: createFile,
  createTemporary: createFile,
  deliver: download,
  share: download,
  sharePdf: async (name, html) => print(name, await withPrintFonts(html, font => font.uri)),
  keepOnly
};
