import type { FileSharing, PickedFile, SharedFile } from '../../apps/mobile/src/adapters/file-sharing';

export class FakeFileSharing implements FileSharing {
  sharedFiles: SharedFile[] = [];
  /** The user's choice in the file picker; null cancels. */
  pickedFile: PickedFile | null = null;

  setPickedText(text: string): void {
    this.pickedFile = { sizeBytes: text.length, readText: async () => text };
  }

  shareFile = async (file: SharedFile) => void this.sharedFiles.push(file);
  deleteSharedFiles = () => void (this.sharedFiles = []);
  pickFile = async () => this.pickedFile;
}
