import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { ApiError } from '@pennant/shared';

import { getErrorCode } from '../errors';

/** Answers a request that Node's parser refused. Node's own response would have no body. */
export function rejectUnparsedRequest(parseError: Error, socket: Duplex): void {
  if (!socket.writable) {
    socket.destroy();
    return;
  }
  const error =
    getErrorCode(parseError) === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('payload_too_large', `The URL and headers must have at most ${maxHeaderSize} bytes`)
      : new ApiError('invalid_request', 'The request is not valid HTTP, or is incomplete');
  const headerLines = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    'content-type: application/json; charset=utf-8',
    'connection: close',
  ];
  socket.end(`${headerLines.join('\r\n')}\r\n\r\n${JSON.stringify(error.toBody())}`, () => socket.destroy());
}
