import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'planner');

export function listFiles(): string[] {
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export function readFile(name: string): string | null {
  const file = new File(folder, name);
  return file.exists ? file.textSync() : null;
}

export function writeFile(name: string, text: string): void {
  folder.create({ idempotent: true });
  new File(folder, name).write(text);
}

export function renameFile(name: string, newName: string): void {
  new File(folder, name).rename(newName);
}

export function deleteFile(name: string): void {
  const file = new File(folder, name);
  if (file.exists) file.delete();
}
