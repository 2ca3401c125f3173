import type { SharedFile, Sharing } from '@/services/services';

/** Records what the app would have passed to the system share sheet. */
export class RecordingSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
  }
}
