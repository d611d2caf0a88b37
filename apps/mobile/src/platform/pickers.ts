import type { ImageMediaType } from '@pennant/shared';
import type { ComponentType, ReactNode } from 'react';

export interface DateTimePickerProps {
  value: Date;
  minimumDate?: Date;
  onChange: (date: Date) => void;
  accessibilityLabel: string;
  accentColor: string;
  /** Renders the control that opens the system dialogs. iOS draws its own control instead. */
  renderTrigger: (openPicker: () => void) => ReactNode;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;

/** Longest edge of a picked image, in pixels. Models scale larger images down themselves. */
export const MAX_IMAGE_DIMENSION = 2000;

export interface PickedImage {
  base64Data: string;
  mediaType: ImageMediaType;
}

export interface ImagePicker {
  /** Resolves to an empty array when the user cancels, and rejects when an image cannot be read. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
}
