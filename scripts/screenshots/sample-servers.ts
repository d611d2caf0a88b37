import { ApiError, type EndpointName, type EndpointResponse, ENDPOINTS } from '@pennant/shared';
import type { Page, Route } from 'playwright-core';

import { SAMPLE_MACHINES } from '../../apps/mobile/dev/demo/data/machines';
import { DemoClock } from '../../apps/mobile/dev/demo/demo-clock';
import { DemoServer } from '../../apps/mobile/dev/demo/demo-server';
import { findEndpoint, handleRequest } from '../../apps/mobile/dev/demo/handle-request';

export type Failure = 'unresponsive' | 'refused' | 'unauthorized' | 'internal_error';

type ResponseTransform = (response: never) => unknown;

const SAMPLE_HOST_PATTERN = /\.example\.test(?=[:/]|$)/;

/**
 * Answers a page's requests with the demo's data, as saved servers. Unlike the demo, they can fail and return
 * altered responses. Requests are intercepted in the browser, so none reaches the network.
 */
export class SampleServers {
  /** Keyed by an endpoint name, a hostname, or `all`. */
  readonly failures = new Map<string, Failure>();
  private readonly transforms = new Map<EndpointName, ResponseTransform>();
  private readonly clock = new DemoClock();
  private readonly fleet = SAMPLE_MACHINES.filter(({ online }) => online).map(
    (sample) => new DemoServer(sample, this.clock),
  );

  listServers() {
    return this.fleet.map(({ state: { machine } }) => ({
      name: machine.hostname,
      baseUrl: `https://${machine.hostname}.example.test`,
      machineId: machine.id,
      token: 'sample-token',
    }));
  }

  setTransform<Name extends EndpointName>(
    name: Name,
    transform: (response: EndpointResponse<Name>) => EndpointResponse<Name>,
  ): void {
    this.transforms.set(name, transform);
  }

  async interceptRequests(page: Page): Promise<void> {
    page.on('close', () => this.clock.dispose());
    await page.routeWebSocket(SAMPLE_HOST_PATTERN, (socket) => socket.close());
    await page.route(SAMPLE_HOST_PATTERN, (route) => this.answerRequest(route));
  }

  private async answerRequest(route: Route): Promise<void> {
    const url = new URL(route.request().url());
    const method = route.request().method();
    const hostname = url.hostname.replace(SAMPLE_HOST_PATTERN, '');
    const server = this.fleet.find(({ state }) => state.machine.hostname === hostname);
    const name = findEndpoint(method, url.pathname)?.name;
    if (!server || !name) return route.abort('connectionrefused');

    const failure = this.failures.get(name) ?? this.failures.get(hostname) ?? this.failures.get('all');
    if (failure === 'unresponsive') return;
    if (failure === 'refused') return route.abort('connectionrefused');
    if (failure) {
      const error = new ApiError(failure, `${ENDPOINTS[name].path} is set to fail`);
      return route.fulfill({ status: error.status, json: error.toBody() });
    }

    const query = Object.fromEntries(url.searchParams);
    const body: unknown = route.request().postDataJSON() ?? undefined;
    const { status, data } = handleRequest(server, this.fleet, { method, path: url.pathname, query, body });
    const transform = status < 300 ? this.transforms.get(name) : undefined;
    return route.fulfill({ status, json: transform ? transform(data as never) : data });
  }
}
