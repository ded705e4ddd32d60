import type { FileSharing } from '../../../../apps/mobile/src/adapters/file-sharing';

let sharedFileUrl: string | null = null;

function deleteSharedFiles(): void {
  if (sharedFileUrl) URL.revokeObjectURL(sharedFileUrl);
  sharedFileUrl = null;
}

/** A download stands in for the share sheet, and a file input for the picker. */
export const fileSharing: FileSharing = {
  deleteSharedFiles,

  shareFile({ name, mimeType, text }) {
    deleteSharedFiles();
    sharedFileUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: sharedFileUrl, download: name }).click();
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
