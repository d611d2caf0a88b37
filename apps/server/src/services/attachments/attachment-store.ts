import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { ApiError, type Attachment, type ImageMediaType, MAX_ATTACHMENT_BYTES } from '@pennant/shared';
import { eq, ne } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import { schedules } from '../../db/schema/schedules';
import { queuedMessages } from '../../db/schema/sessions';

const SIGNATURE_BYTE_COUNT = 12;
/** A client can retry the request that uses an upload for this long. */
const UNUSED_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** Each pattern matches the hexadecimal form of the file's first bytes. */
const IMAGE_SIGNATURES: { mediaType: ImageMediaType; pattern: RegExp }[] = [
  { mediaType: 'image/png', pattern: /^89504e470d0a1a0a/ },
  { mediaType: 'image/jpeg', pattern: /^ffd8ff/ },
  { mediaType: 'image/gif', pattern: /^47494638(37|39)61/ },
  { mediaType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];

function detectMediaType(content: Buffer): ImageMediaType {
  const signature = content.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  const match = IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (!match) {
    throw new ApiError(
      'unsupported_attachment',
      `base64Data must encode a PNG, JPEG, GIF or WebP image, received signature 0x${signature}`,
    );
  }
  return match.mediaType;
}

export class AttachmentStore {
  private readonly directory: string;

  constructor(
    private readonly database: Database,
    dataDirectory: string,
  ) {
    this.directory = join(dataDirectory, 'attachments');
  }

  async saveAttachment(base64Data: string): Promise<Attachment> {
    const content = Buffer.from(base64Data.replace(/^data:[^,]*,/, ''), 'base64');
    if (content.length > MAX_ATTACHMENT_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `an attachment must be at most ${MAX_ATTACHMENT_BYTES} bytes, received ${content.length}`,
      );
    }
    const attachment = { id: randomUUID(), mediaType: detectMediaType(content) };
    await mkdir(this.directory, { recursive: true });
    await this.deleteUnusedAttachments();
    try {
      await writeFile(this.getFilePath(attachment), content, { flush: true });
      this.database.insert(attachments).values(attachment).run();
    } catch (error) {
      // A partial file would keep the disk full.
      await rm(this.getFilePath(attachment), { force: true });
      throw error;
    }
    return attachment;
  }

  async readAttachment(attachmentId: string): Promise<Attachment & { base64Data: string }> {
    const attachment = this.findAttachment(attachmentId);
    if (!attachment) {
      throw new ApiError('not_found', `attachment ${attachmentId} does not exist`);
    }
    return { ...attachment, base64Data: await readFile(this.getFilePath(attachment), 'base64') };
  }

  /** Resolves the `attachmentIds` of a request. */
  getAttachments(attachmentIds: string[] = []): Attachment[] {
    return attachmentIds.map((attachmentId) => {
      const attachment = this.findAttachment(attachmentId);
      if (!attachment) {
        throw new ApiError('invalid_request', `attachmentIds holds ${attachmentId}, which was not uploaded`);
      }
      return attachment;
    });
  }

  getFilePath({ id, mediaType }: Attachment): string {
    return join(this.directory, `${id}.${mediaType.replace('image/', '')}`);
  }

  /** Deletes old uploads that no message or schedule refers to, and files whose row a crash prevented. */
  private async deleteUnusedAttachments(): Promise<void> {
    const fileNames = await readdir(this.directory);
    const usedIds = this.listUsedIds();
    for (const fileName of fileNames.filter((name) => !usedIds.has(parse(name).name))) {
      const path = join(this.directory, fileName);
      // A concurrent upload may have deleted the file.
      const stats = await stat(path).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > UNUSED_RETENTION_MS) {
        this.database
          .delete(attachments)
          .where(eq(attachments.id, parse(fileName).name))
          .run();
        await rm(path, { force: true });
      }
    }
  }

  private listUsedIds(): Set<string> {
    const messageRows = this.database
      .select({ attachments: queuedMessages.attachments })
      .from(queuedMessages)
      .where(ne(queuedMessages.attachments, []))
      .all();
    const scheduleRows = this.database
      .select({ launchOptions: schedules.launchOptions })
      .from(schedules)
      .all();
    return new Set([
      ...messageRows.flatMap((row) => row.attachments.map(({ id }) => id)),
      ...scheduleRows.flatMap((row) => row.launchOptions.attachmentIds ?? []),
    ]);
  }

  private findAttachment(attachmentId: string): Attachment | undefined {
    return this.database.select().from(attachments).where(eq(attachments.id, attachmentId)).get();
  }
}
