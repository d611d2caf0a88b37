import { createNetworkError } from './delivery-error';

/** Resolves with any response, and rejects with a `DeliveryError` when there is none. */
export async function postRequest(
  url: string,
  init: Pick<RequestInit, 'headers' | 'body' | 'signal'>,
): Promise<{ status: number; text: string }> {
  try {
    const response = await fetch(url, { ...init, method: 'POST', redirect: 'manual' });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw createNetworkError(new URL(url).host, error);
  }
}
