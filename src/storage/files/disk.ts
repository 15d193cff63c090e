import { Directory, File, Paths } from 'expo-file-system';

import { attempt } from '@/utils/attempt';

import { isCacheFile } from './isCacheFile';

// The system backs up the first, and may empty the second.
const documents = new Directory(Paths.document, 'planner');
const cache = new Directory(Paths.cache, 'planner');

function locate(name: string): File {
  const file = new File(documents, name);
  if (!isCacheFile(name)) return file;
  if (!file.exists) return new File(cache, name);

  // Release 1.0 kept its cache among the documents. A file that will not move is used where it is.
  attempt(() => {
    cache.create({ idempotent: true });
    file.moveSync(new File(cache, name), { overwrite: true });
  });
  return file;
}

export function listFiles(): string[] {
  return [documents, cache].flatMap((folder) => (folder.exists ? folder.list().map(({ name }) => name) : []));
}

export function readFile(name: string): string | null {
  const file = locate(name);
  return file.exists ? file.textSync() : null;
}

export function writeFile(name: string, text: string): void {
  (isCacheFile(name) ? cache : documents).create({ idempotent: true });
  locate(name).write(text);
}

export function renameFile(name: string, newName: string): void {
  locate(name).rename(newName);
}

export function deleteFile(name: string): void {
  const file = locate(name);
  if (file.exists) file.delete();
}
