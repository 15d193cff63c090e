import { setStringAsync } from 'expo-clipboard';

/** expo-clipboard falls back to the copy command, which plain HTTP needs, but calls a refused one a success. */
async function copyByCommand(text: string): Promise<boolean> {
  let hasCopied = false;
  const handleCopy = (): void => void (hasCopied = true);
  document.addEventListener('copy', handleCopy);
  await setStringAsync(text);
  document.removeEventListener('copy', handleCopy);
  return hasCopied;
}

export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyByCommand(text);
  }
}
