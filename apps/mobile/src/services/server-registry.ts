import { customAlphabet } from 'nanoid/non-secure';

import { deleteDrafts, DEMO_DRAFT_SCOPE, type DraftStore } from '../stores/draft-store';
import { findServer, type Server, type ServerStore } from '../stores/server-store';
import type { Credentials, CredentialStorage } from './credentials';
import type { DemoBackend, DemoBackendFactory } from './demo-backend';
import { RequestError } from './request-error';
import type { Transport } from './transport';

type ServerFields = Pick<Server, 'name' | 'baseUrl' | 'machineId'>;

interface ServerRegistryOptions {
  serverStore: ServerStore;
  draftStore: DraftStore;
  credentialStorage: CredentialStorage;
  networkTransport: Transport;
  createDemoBackend: DemoBackendFactory;
  onServerUpdated: (serverId: string) => void;
  onServerRemoved: (serverId: string) => void;
}

const createHexDigits = customAlphabet('0123456789abcdef');

/** A version 4 UUID. Hermes has no `crypto`, and a server id is not a secret. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => createHexDigits(1));
}

/** Adds, edits and removes servers, and switches between the saved ones and the demo's. */
export function createServerRegistry(options: ServerRegistryOptions) {
  const { serverStore, draftStore, credentialStorage } = options;
  let demoBackend: DemoBackend | null = null;

  function deleteServerData(serverId: string): void {
    deleteDrafts(draftStore, serverId);
    options.onServerRemoved(serverId);
  }

  function enterDemo(): void {
    if (demoBackend) return;
    demoBackend = options.createDemoBackend();
    const demoServers = demoBackend.servers.map((server) => ({ ...server, isDemo: true }));
    serverStore.setState({ demoServers, isDemoActive: true });
  }

  function exitDemo(): void {
    if (!demoBackend) return;
    serverStore.setState({ demoServers: [], isDemoActive: false });
    demoBackend.servers.forEach((server) => deleteServerData(server.id));
    deleteDrafts(draftStore, DEMO_DRAFT_SCOPE);
    demoBackend.dispose();
    demoBackend = null;
  }

  function findServerByMachineId(machineId: string): Server | undefined {
    return serverStore.getState().savedServers.find((server) => server.machineId === machineId);
  }

  async function updateServer(serverId: string, fields: Partial<ServerFields>, credentials?: Credentials) {
    if (credentials) await credentialStorage.writeCredentials(serverId, credentials);
    serverStore.setState(({ savedServers }) => ({
      savedServers: savedServers.map((server) =>
        server.id === serverId ? { ...server, ...fields } : server,
      ),
    }));
    options.onServerUpdated(serverId);
  }

  /** A machine that is already saved is updated, so that pairing again does not list it twice. */
  async function addServer(fields: ServerFields, credentials: Credentials): Promise<Server> {
    const savedServer = findServerByMachineId(fields.machineId);
    const server = { ...fields, id: savedServer?.id ?? createUuid(), isDemo: false };
    if (savedServer) {
      await updateServer(server.id, fields, credentials);
    } else {
      await credentialStorage.writeCredentials(server.id, credentials);
      serverStore.setState(({ savedServers }) => ({ savedServers: [...savedServers, server] }));
    }
    exitDemo();
    return server;
  }

  /** The token goes first: if the keychain fails, the server stays listed and the user can try again. */
  async function removeServer(serverId: string): Promise<void> {
    await credentialStorage.deleteCredentials(serverId);
    serverStore.setState(({ savedServers }) => ({
      savedServers: savedServers.filter((server) => server.id !== serverId),
    }));
    deleteServerData(serverId);
  }

  function resolveServer(serverId: string): { server: Server; transport: Transport } {
    const server = findServer(serverStore.getState(), serverId);
    const transport = server?.isDemo ? demoBackend : options.networkTransport;
    if (!server || !transport) {
      throw new RequestError('api', `serverId ${serverId} is not saved`, { code: 'not_found' });
    }
    return { server, transport };
  }

  // The demo's data is in memory only, so a restart begins a fresh demo.
  if (serverStore.getState().isDemoActive) enterDemo();

  return {
    addServer,
    updateServer,
    removeServer,
    resolveServer,
    findServerByMachineId,
    readCredentials: credentialStorage.readCredentials,
    enterDemo,
    exitDemo,
  };
}
