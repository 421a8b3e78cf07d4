import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';

import type { LocalFile } from '../files';

/** On Android, react-native-share's FileProvider reaches no other private directory than the cache. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/files`;
const RETENTION_MS = 24 * 60 * 60_000;
/** A file name has at most 255 bytes, and a code point up to four. */
const MAX_STEM_LENGTH = 60;

function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/^\.+|[/\\:*?"<>|#%\t\r\n]/g, '_');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || 'file') + extension;
}

/** The files hold personal data, but a draft or the app that one was shared with may still read a recent one. */
async function deleteExpiredFiles(): Promise<void> {
  const entries = await readDir(ROOT_DIRECTORY);
  await Promise.allSettled(
    entries
      .filter(({ mtime }) => Date.now() - Number(mtime) > RETENTION_MS)
      .map(({ path }) => unlink(path)),
  );
}

/** Has `writeFile` create a file in a directory of its own, which is deleted if that fails. */
export async function createTemporaryFile(
  { name, type }: Pick<LocalFile, 'name' | 'type'>,
  writeFile: (path: string) => Promise<void>,
): Promise<LocalFile> {
  const directory = `${ROOT_DIRECTORY}/${randomUUID()}`;
  const path = `${directory}/${sanitizeFileName(name)}`;
  await mkdir(directory);
  await deleteExpiredFiles();
  try {
    await writeFile(path);
  } catch (error) {
    await unlink(directory);
    throw error;
  }
  const { size } = await stat(path);
  return { uri: `file://${encodeURI(path)}`, name, type, size };
}
