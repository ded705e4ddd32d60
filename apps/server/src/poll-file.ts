import { stat } from 'node:fs/promises';

const POLL_INTERVAL_MS = 500;

/** Returns a string that changes whenever the file is written, replaced or removed. */
export function readFileSignature(path: string): Promise<string> {
  return stat(path).then(
    ({ ino, size, mtimeMs, ctimeMs }) => `${ino} ${size} ${mtimeMs} ${ctimeMs}`,
    () => 'unreadable',
  );
}

/**
 * Calls `onChange`, never concurrently, whenever the file's signature changes, and returns a function that stops.
 * fs.watch misses swapped symbolic links and network mounts, and fs.watchFile misses a change between the caller's
 * first read and its own first poll.
 */
export function pollFile(path: string, initialSignature: string, onChange: () => Promise<void>): () => void {
  let knownSignature = initialSignature;
  let isStopped = false;
  const timer = setTimeout(() => void checkFile(), POLL_INTERVAL_MS);

  async function checkFile(): Promise<void> {
    const signature = await readFileSignature(path);
    if (signature !== knownSignature && !isStopped) {
      knownSignature = signature;
      await onChange();
    }
    if (!isStopped) timer.refresh();
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
