export interface PreviewServer {
  name: string;
  baseUrl: string;
  machineId: string;
  token: string;
}

/** What the frame's panel and the browser tests can do to the running app from outside its screens. */
export interface PreviewControls {
  connectServers(servers: readonly PreviewServer[]): Promise<void>;
  enterDemo(): void;
  openDeepLink(url: string): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
