import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@pennant/shared';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { PickedImage } from '../platform/pickers';
import { type DraftImage, selectDraftImages, updateDraftImages } from '../stores/draft-store';
import { useAppServices } from './use-app-services';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function isWithinSizeLimit(image: PickedImage): boolean {
  return image.base64Data.length * BYTES_PER_BASE64_CHARACTER <= MAX_ATTACHMENT_BYTES;
}

/** Images picked for a prompt or a follow-up. They survive leaving the screen, and are uploaded on send. */
export function useAttachmentDrafts(scope: string, draftKey: string) {
  const services = useAppServices();
  const images = useStore(services.draftStore, (state) => selectDraftImages(state, scope, draftKey));
  const [pickError, setPickError] = useState<'tooLarge' | 'unreadable' | null>(null);
  const updateImages = (update: (images: DraftImage[]) => DraftImage[]) =>
    updateDraftImages(services.draftStore, scope, draftKey, update);

  async function pickImages(): Promise<void> {
    try {
      const pickedImages = await services.platformAdapters.imagePicker.pickImages(
        MAX_ATTACHMENT_COUNT - images.length,
      );
      const drafts = pickedImages.filter(isWithinSizeLimit).map((image) => ({
        ...image,
        key: nanoid(),
        attachmentIdByServerId: new Map<string, string>(),
      }));
      updateImages((previous) => [...previous, ...drafts].slice(0, MAX_ATTACHMENT_COUNT));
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
    removeImage: (key: string) => updateImages((previous) => previous.filter((image) => image.key !== key)),
    clearImages: () => {
      updateImages(() => []);
      setPickError(null);
    },
  };
}

export type AttachmentDrafts = ReturnType<typeof useAttachmentDrafts>;
