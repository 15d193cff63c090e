import { Directory, File, Paths } from 'expo-file-system';

/** Takes the place of the last shared image, and returns its address. */
export function writeSharedImage(name: string, base64: string): string {
  const folder = new Directory(Paths.cache, 'shared-image');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}
