/** The web build runs a module at its first use. These are in the bundle, and too large to run during a tap. */
export function preloadLibraries(): void {
  void import('@shopify/flash-list');
  void import('react-native-reanimated');
  void import('react-native-svg');
}
