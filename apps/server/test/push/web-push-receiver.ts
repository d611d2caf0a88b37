import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';

function deriveKey(secret: Buffer, salt: Buffer, info: Buffer | string, byteCount: number): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, salt, info, byteCount));
}

/** The phone's side of RFC 8291, independent of the library that encrypts. */
export function createWebPushReceiver(endpoint: string) {
  const ecdh = createECDH('prime256v1');
  const publicKey = ecdh.generateKeys();
  const authSecret = randomBytes(16);
  const keys = { p256dh: publicKey.toString('base64url'), auth: authSecret.toString('base64url') };

  function decryptPayload(message: Buffer) {
    // The header holds a 16-byte salt, a 4-byte record size and the length-prefixed key of the sender.
    const salt = message.subarray(0, 16);
    const headerLength = 21 + message[20];
    const senderKey = message.subarray(21, headerLength);
    const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = deriveKey(ecdh.computeSecret(senderKey), authSecret, keyInfo, 32);
    const decipher = createDecipheriv(
      'aes-128-gcm',
      deriveKey(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
      deriveKey(secret, salt, 'Content-Encoding: nonce\0', 12),
    ).setAuthTag(message.subarray(-16));
    const record = Buffer.concat([decipher.update(message.subarray(headerLength, -16)), decipher.final()]);
    const paddingDelimiterIndex = record.lastIndexOf(2);
    return JSON.parse(record.subarray(0, paddingDelimiterIndex).toString());
  }

  return { registration: { platform: 'android', endpoint, keys } as const, decryptPayload };
}
