import type { PushPayload } from '@pennant/shared';
import * as z from 'zod';

import type { RelayConfig } from '../../../config';
import { classifyHttpStatus, DeliveryError } from './delivery-error';
import { classifyApnsReason, getAlertOptions, type IosTransport } from './ios-transport';
import { postRequest } from './post-request';

const GORUSH_IOS_PLATFORM = 1;

/** `logs` lists failures only, and only when the relay runs with `core.sync`. */
const relayResponseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ error: z.string() })).nullish(),
});

function createPresentation(payload: PushPayload) {
  if (payload.type === 'removal') {
    return { push_type: 'background', priority: 'normal', content_available: true };
  }
  const { category, collapseId, threadId, interruptionLevel, expiration } = getAlertOptions(payload);
  return {
    push_type: 'alert',
    priority: 'high',
    title: payload.title,
    message: payload.body,
    sound: 'default',
    category,
    collapse_id: collapseId,
    'thread-id': threadId,
    interruption_level: interruptionLevel,
    expiration,
  };
}

function parseRelayResponse(text: string) {
  try {
    return relayResponseSchema.parse(JSON.parse(text));
  } catch {
    throw new DeliveryError('permanent', 'the response of PENNANT_PUSH_RELAY_URL is not a gorush response');
  }
}

export function getRelayHeaders({ token }: RelayConfig): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Sends through a server that speaks gorush's API and holds the APNs key. */
export class RelayTransport implements IosTransport {
  constructor(private readonly config: RelayConfig) {}

  async sendPush(pushToken: string, payload: PushPayload, signal: AbortSignal): Promise<void> {
    const notification = {
      platform: GORUSH_IOS_PLATFORM,
      tokens: [pushToken],
      topic: this.config.bundleId,
      data: { payload },
      ...createPresentation(payload),
    };
    const { status, text } = await postRequest(`${this.config.baseUrl}/api/push`, {
      headers: { 'content-type': 'application/json', ...getRelayHeaders(this.config) },
      body: JSON.stringify({ notifications: [notification] }),
      signal,
    });
    if (status !== 200) {
      throw new DeliveryError(classifyHttpStatus(status), `the relay answered ${status}`);
    }

    const { counts, logs } = parseRelayResponse(text);
    const reason = logs?.[0]?.error.replaceAll(pushToken, '<pushToken>');
    if (reason !== undefined) {
      // An APNs reason is one word. Other text is the relay's own network or queue error.
      const failure = classifyApnsReason(reason) ?? (/^\w+$/.test(reason) ? 'permanent' : 'transient');
      throw new DeliveryError(failure, `the relay reported ${reason}`);
    }
    if (counts === 0) {
      throw new DeliveryError(
        'permanent',
        'the relay accepted no notification; its ios.enabled must be true',
      );
    }
  }
}
