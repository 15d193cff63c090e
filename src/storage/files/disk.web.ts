const FOLDER = 'planner/';

export function listFiles(): string[] {
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(FOLDER))
    .map((key) => key.slice(FOLDER.length));
}

export function readFile(name: string): string | null {
  return localStorage.getItem(FOLDER + name);
}

export function writeFile(name: string, text: string): void {
  localStorage.setItem(FOLDER + name, text);
}

export function renameFile(name: string, newName: string): void {
  writeFile(newName, readFile(name) ?? '');
  deleteFile(name);
}

export function deleteFile(name: string): void {
  localStorage.removeItem(FOLDER + name);
}
