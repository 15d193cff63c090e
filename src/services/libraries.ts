/** A phone runs every module as it starts. */
export function preloadLibraries(): void {}
