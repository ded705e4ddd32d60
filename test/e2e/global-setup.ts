import type { TestProject } from 'vitest/node';
import { startPreviewServer } from '../browser/preview-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function startPreview(project: TestProject) {
  const preview = await startPreviewServer();
  project.provide('previewUrl', preview.url);
  return preview.stop;
}
