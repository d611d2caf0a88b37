import type { EndpointName, EndpointRequest, EndpointResponse } from '@pennant/shared';

import type { Server } from '../stores/server-store';
import type { ApiClient, ETagCache, RequestOptions, RequestTarget } from './api-client';
import type { Credentials } from './credentials';
import { RealtimeChannel } from './realtime-channel';
import { isUnreachableError, RequestError } from './request-error';
import type { Transport } from './transport';

interface ServerConnectionOptions {
  apiClient: ApiClient;
  /** Throws when the server is no longer saved. */
  resolveServer: () => { server: Server; transport: Transport };
  readCredentials: () => Promise<Credentials>;
  isInForeground: () => boolean;
}

type VerifiedTarget = RequestTarget & Credentials;

/** The only path by which one server's token leaves the phone. */
export class ServerConnection {
  readonly realtimeChannel = new RealtimeChannel();
  private readonly options: ServerConnectionOptions;
  private readonly etagCache: ETagCache = new Map();
  private verification: Promise<VerifiedTarget> | null = null;

  constructor(options: ServerConnectionOptions) {
    this.options = options;
    this.realtimeChannel.subscribe('disconnect', () => {
      this.verification = null;
    });
  }

  async request<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
    requestOptions?: RequestOptions,
  ): Promise<EndpointResponse<Name>> {
    const target = await this.getVerifiedTarget();
    try {
      return await this.options.apiClient.callEndpoint(target, name, request, requestOptions);
    } catch (error) {
      if (isUnreachableError(error)) this.verification = null;
      throw error;
    }
  }

  async connectSocket(): Promise<void> {
    const verification = this.getVerifiedTarget();
    const { baseUrl, token, headers } = await verification;
    const wasClosedMeanwhile = this.verification !== verification;
    if (wasClosedMeanwhile || this.realtimeChannel.isConnected) return;
    const { transport } = this.options.resolveServer();
    this.realtimeChannel.openSocket(transport.createSocket(baseUrl, { token, headers }));
  }

  /** The next request reads the address and the credentials again, and repeats the identity check. */
  close(): void {
    this.realtimeChannel.closeSocket();
    this.verification = null;
  }

  private getVerifiedTarget(): Promise<VerifiedTarget> {
    // In the background, the phone can change networks between two requests with no failure to show it.
    if (!this.options.isInForeground()) return this.verifyTarget();
    if (this.verification) return this.verification;

    const verification = this.verifyTarget();
    this.verification = verification;
    verification.catch(() => {
      if (this.verification === verification) this.verification = null;
    });
    return verification;
  }

  /** On another network, a saved private address belongs to another host. TLS covers this for https. */
  private async verifyTarget(): Promise<VerifiedTarget> {
    const { server, transport } = this.options.resolveServer();
    const credentials = await this.options.readCredentials();
    const anonymousTarget = { baseUrl: server.baseUrl, httpAdapter: transport.httpAdapter };

    if (!server.baseUrl.startsWith('https:')) {
      const { machineId } = await this.fetchIdentity(anonymousTarget, credentials.headers);
      if (machineId !== server.machineId) {
        throw new RequestError('not_this_server', `expected machineId ${server.machineId}, got ${machineId}`);
      }
    }
    return { ...anonymousTarget, ...credentials, etagCache: this.etagCache };
  }

  /** The proxy headers are secrets too, so they are sent only after a proxy has asked for a sign-in. */
  private async fetchIdentity(target: RequestTarget, proxyHeaders: Record<string, string>) {
    const { callEndpoint } = this.options.apiClient;
    try {
      return await callEndpoint(target, 'getIdentity', {});
    } catch (error) {
      const isSignInRequired =
        error instanceof RequestError && (error.kind === 'proxy_redirect' || error.kind === 'unauthorized');
      if (!isSignInRequired || Object.keys(proxyHeaders).length === 0) throw error;
      return callEndpoint({ ...target, headers: proxyHeaders }, 'getIdentity', {});
    }
  }
}
