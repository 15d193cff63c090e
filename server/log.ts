export type Log = (message: string) => void;

/** One JSON line a message, so that no text can pass for a second entry. */
export function logToConsole(message: string): void {
  console.error(JSON.stringify({ time: new Date().toISOString(), message }));
}
