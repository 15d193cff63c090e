// Text is set in rem, so it follows the browser's font size, which react-native-web does not report.
const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return TEXT_SCALE;
}
