import type { FakePushGateway } from '../fakes/fake-push-gateway';

export interface PreviewServer {
  name: string;
  baseUrl: string;
  machineId: string;
  token: string;
}

/** Drops a dev server's other fields, which cannot be serialized. */
export function toPreviewServer({ name, baseUrl, machineId, token }: PreviewServer): PreviewServer {
  return { name, baseUrl, machineId, token };
}

/** What the frame's panel and the browser tests can do to the running app from outside its screens. */
export interface PreviewControls {
  connectServers(servers: readonly PreviewServer[]): Promise<void>;
  enterDemo(): void;
  openDeepLink(url: string): void;
  pushGateway: FakePushGateway;
  /** 2 is the system's 200% text size. */
  setFontScale(scale: number): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
