export function download(dataUrl: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: dataUrl, download: fileName }).click();
}
