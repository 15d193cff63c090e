/** Whether a file, one of its copies or a copy set aside holds only what can be fetched again. */
export function isCacheFile(name: string): boolean {
  return /^(aside\.\d+\.)?(snapshot|cinemas)\./.test(name);
}
