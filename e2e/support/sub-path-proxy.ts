import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

/** Serves `baseUrl` under `/agents` on loopback, and drops a connection that asks for any other path. */
export async function startSubPathProxy(baseUrl: string): Promise<string> {
  const proxy = net.createServer((client) => {
    const upstream = net.connect(Number(new URL(baseUrl).port), '127.0.0.1');
    upstream.pipe(client);
    upstream.on('error', () => client.destroy());
    client.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    client.on('data', (chunk) => {
      const text = chunk.toString('latin1');
      if (/^[A-Z]+ \/(?!agents\/)/.test(text)) return client.destroy();
      upstream.write(text.replace(/^([A-Z]+) \/agents\//, '$1 /'), 'latin1');
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}/agents`;
}
