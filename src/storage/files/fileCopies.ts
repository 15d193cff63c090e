import * as z from 'zod/mini';

import { writeWithRoom } from './cacheRoom';
import { deleteFile, readFile, writeFile } from './disk';
import { type FileFormat, getVersion, parseStored } from './fileFormat';

const versionSchema = z.object({ version: z.int().check(z.positive()) });
const envelopeSchema = z.object({ sequence: z.int().check(z.positive()), data: z.unknown() });

/** One of a file's two copies. A missing or faulty one has sequence 0. */
export type FileCopy<T> = { name: string; sequence: number; data?: T; fault?: 'damaged' | 'newer' };

export function readCopy<T>(name: string, format: FileFormat<T>): FileCopy<T> {
  try {
    const text = readFile(name);
    if (text === null) return { name, sequence: 0 };

    // Trimming drops the byte-order mark that an editor may add.
    const json: unknown = JSON.parse(text.trim());
    const { version } = versionSchema.parse(json);
    if (version > getVersion(format)) return { name, sequence: 0, fault: 'newer' };
    const { sequence, data } = envelopeSchema.parse(json);
    return { name, sequence, data: parseStored(format, version, data) };
  } catch {
    return { name, sequence: 0, fault: 'damaged' };
  }
}

export function writeCopy(name: string, version: number, sequence: number, data: unknown): void {
  const text = JSON.stringify({ version, sequence, data });
  try {
    writeWithRoom(name, () => writeFile(name, text));
  } catch (error) {
    // What a failed write left behind would later be reported as damage.
    deleteFile(name);
    throw error;
  }
}
