import type { SharedContent, SharedPhoto, Sharing } from '../../src/data/summary/sharing';

async function readPhoto({ uri, fileName }: SharedPhoto): Promise<File> {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], fileName, { type: blob.type });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Uses Web Share where the browser has it, and otherwise downloads the text and the photos. */
async function openShareSheet({ subject, text, photos }: SharedContent): Promise<void> {
  const files = await Promise.all(photos.map(readPhoto));
  const shareData = { title: subject, text, files };
  if (!navigator.canShare?.(shareData)) {
    const textFile = new File([text], 'summary.txt', { type: 'text/plain;charset=utf-8' });
    [textFile, ...files].forEach(downloadFile);
    return;
  }
  await navigator.share(shareData).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export const previewSharing: Sharing = {
  openShareSheet,
  // A browser shares from memory, so there are no temporary files.
  removeTemporaryFiles: async () => undefined,
};
