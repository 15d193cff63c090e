import { Directory, File, Paths } from 'expo-file-system';

const { write } = File.prototype;

export const DOCUMENTS = new Directory(Paths.document, 'planner');
export const CACHE = new Directory(Paths.cache, 'planner');

const list = (folder) => (folder.exists ? folder.list() : []);
const measureDisk = () => [DOCUMENTS, CACHE].flatMap(list).reduce((bytes, { size }) => bytes + size, 0);

/** The files in a folder, each once, whichever of its copies exist. */
export function listStored(folder) {
  return [...new Set(list(folder).map(({ name }) => name.replace(/\.[ab]\.json$/, '')))].sort();
}

/** Where release 1.0 kept every file, the cache too. */
export function putInDocuments(name, contents) {
  DOCUMENTS.create({ idempotent: true });
  new File(DOCUMENTS, name).write(JSON.stringify(contents));
}

/** The disk holds no more than it does now. As on a phone, a write that does not fit leaves its file empty. */
export function fillDisk() {
  const capacity = measureDisk();
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    write.call(this, text);
    if (measureDisk() <= capacity) return;
    write.call(this, '');
    throw new Error('no space left');
  });
}
