import { ApiError, type ImageMediaType, MAX_EVENT_PAGE_COUNT } from '@pennant/shared';

import { simulateCommand } from '../data/commands';
import { createTimestamp } from '../demo-clock';
import { createId, getAttachments, getById } from '../demo-state';
import type { DemoHandlers } from './handler-types';

// eslint-disable-next-line no-control-regex -- ANSI color codes start with the escape character.
const COLOR_CODE_PATTERN = /\x1b\[\d+m/g;

/** The Base64 form of each format's signature bytes. */
const MEDIA_TYPE_BY_PREFIX: [string, ImageMediaType][] = [
  ['iVBORw0K', 'image/png'],
  ['/9j/', 'image/jpeg'],
  ['R0lGOD', 'image/gif'],
  ['UklGR', 'image/webp'],
];

export const transcriptHandlers = {
  listEvents: (server, { params, query: { after, before, limit = MAX_EVENT_PAGE_COUNT } }) => {
    const events = server.getAgent(params.id).session.events.slice(after, before && before - 1);
    return after === undefined ? events.slice(-limit) : events.slice(0, limit);
  },
  getEventContent: (server, { params }) => {
    const event = server.getAgent(params.id).session.events[Number(params.seq) - 1];
    if (!event) {
      throw new ApiError('not_found', `seq ${params.seq} does not exist in session ${params.id}`);
    }
    return { text: event.text };
  },

  sendMessage: (server, { params, body }) => {
    const agent = server.getAgent(params.id);
    if (agent.session.fields.archivedAt !== null) {
      throw new ApiError('session_archived', `session ${params.id} is archived`);
    }
    const attachments = getAttachments(server.state, body.attachmentIds);
    const message = { id: createId('message'), text: body.text, attachments, createdAt: createTimestamp() };
    agent.queueMessage(message);
    return message;
  },
  listQueuedMessages: (server, { params }) => server.getAgent(params.id).session.queuedMessages,
  cancelQueuedMessage: (server, { params }) => {
    const { session } = server.getAgent(params.id);
    const messageIndex = session.queuedMessages.findIndex((message) => message.id === params.messageId);
    if (messageIndex === -1) {
      throw new ApiError('message_already_delivered', `message ${params.messageId} is not queued`);
    }
    session.queuedMessages.splice(messageIndex, 1);
    session.update();
  },
  runShellCommand: (server, { params, body }) => {
    const { session } = server.getAgent(params.id);
    const { output, exitCode } = simulateCommand(body.command, session.fields.worktree);
    const shellRunId = createId('shell');
    session.appendEvent({ kind: 'shell', text: body.command, payload: { shellRunId, phase: 'command' } });
    session.appendEvent({
      kind: 'shell',
      text: output.replace(COLOR_CODE_PATTERN, ''),
      payload: { shellRunId, phase: 'output' },
    });
    session.appendEvent({ kind: 'shell', text: '', payload: { shellRunId, phase: 'exit', exitCode } });
    session.update();
  },

  uploadAttachment: ({ state }, { body }) => {
    const mediaType = MEDIA_TYPE_BY_PREFIX.find(([prefix]) => body.base64Data.startsWith(prefix))?.[1];
    if (!mediaType) {
      throw new ApiError('unsupported_attachment', 'base64Data must be a PNG, JPEG, GIF or WebP image');
    }
    const id = createId('attachment');
    state.attachments.push({ ...body, id, mediaType });
    return { id, mediaType };
  },
  getAttachment: ({ state }, { params }) => getById(state.attachments, params.id),
} satisfies Partial<DemoHandlers>;
