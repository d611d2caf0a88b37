import type { TestProject } from 'vitest/node';

import { startPreview } from './preview-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export async function setup(project: TestProject) {
  const preview = await startPreview();
  project.provide('previewUrl', preview.url);
  return preview.close;
}
