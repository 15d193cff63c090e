import { z } from 'zod';

import { deleteFile, readFile, renameFile, writeFile } from './disk';

const FORMAT_VERSION = 1;

const versionSchema = z.object({ version: z.int().positive() });
const envelopeSchema = z.object({ sequence: z.int().positive(), data: z.unknown() });

/** One of a file's two copies. A missing or faulty one has sequence 0. */
export type FileCopy<T> = { name: string; sequence: number; data?: T; fault?: 'damaged' | 'newer' };

export function readCopy<T>(name: string, schema: z.ZodType<T>): FileCopy<T> {
  try {
    const text = readFile(name);
    if (text === null) return { name, sequence: 0 };

    // Trimming drops the byte-order mark that an editor may add.
    const json: unknown = JSON.parse(text.trim());
    if (versionSchema.parse(json).version > FORMAT_VERSION) return { name, sequence: 0, fault: 'newer' };
    const { sequence, data } = envelopeSchema.parse(json);
    return { name, sequence, data: schema.parse(data) };
  } catch {
    return { name, sequence: 0, fault: 'damaged' };
  }
}

export function writeCopy(name: string, sequence: number, data: unknown): void {
  try {
    writeFile(name, JSON.stringify({ version: FORMAT_VERSION, sequence, data }));
  } catch (error) {
    // What a failed write left behind would later be reported as damage.
    deleteFile(name);
    throw error;
  }
}

export function setCopyAside(name: string): void {
  renameFile(name, `aside.${Date.now()}.${name}`);
}
