import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@pennant/shared';
import { useRef, useState } from 'react';

import type { PickedImage } from '../platform/pickers';
import { useAppServices } from './use-app-services';

export interface AttachmentDraft extends PickedImage {
  key: number;
  /** Filled by uploads, so that a retry sends the same ids. */
  attachmentIdByServerId: Map<string, string>;
}

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function isWithinSizeLimit(image: PickedImage): boolean {
  return image.base64Data.length * BYTES_PER_BASE64_CHARACTER <= MAX_ATTACHMENT_BYTES;
}

/** Images picked for a prompt or a follow-up. They are uploaded when it is sent. */
export function useAttachmentDrafts() {
  const services = useAppServices();
  const [images, setImages] = useState<AttachmentDraft[]>([]);
  const [pickError, setPickError] = useState<'tooLarge' | 'unreadable' | null>(null);
  const nextKey = useRef(0);

  async function pickImages(): Promise<void> {
    try {
      const pickedImages = await services.platformAdapters.imagePicker.pickImages(
        MAX_ATTACHMENT_COUNT - images.length,
      );
      const drafts = pickedImages
        .filter(isWithinSizeLimit)
        .map((image) => ({
          ...image,
          key: nextKey.current++,
          attachmentIdByServerId: new Map<string, string>(),
        }));
      setImages((previous) => [...previous, ...drafts].slice(0, MAX_ATTACHMENT_COUNT));
      setPickError(drafts.length < pickedImages.length ? 'tooLarge' : null);
    } catch {
      setPickError('unreadable');
    }
  }

  /** Uploads one image at a time, so that each has the whole request timeout on a slow uplink. */
  async function uploadImages(serverId: string): Promise<string[]> {
    const attachmentIds: string[] = [];
    for (const { base64Data, attachmentIdByServerId } of images) {
      const attachmentId =
        attachmentIdByServerId.get(serverId) ??
        (await services.request(serverId, 'uploadAttachment', { body: { base64Data } })).id;
      attachmentIdByServerId.set(serverId, attachmentId);
      attachmentIds.push(attachmentId);
    }
    return attachmentIds;
  }

  return {
    images,
    pickError,
    canAddImages: images.length < MAX_ATTACHMENT_COUNT,
    pickImages,
    uploadImages,
    removeImage: (key: number) => setImages((previous) => previous.filter((image) => image.key !== key)),
    clearImages: () => {
      setImages([]);
      setPickError(null);
    },
  };
}

export type AttachmentDrafts = ReturnType<typeof useAttachmentDrafts>;
