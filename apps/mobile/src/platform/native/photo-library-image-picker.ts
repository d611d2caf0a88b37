import { imageMediaTypeSchema } from '@pennant/shared';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import { type ImagePicker, MAX_IMAGE_DIMENSION, type PickedImage } from '../pickers';

function toPickedImage({ base64, type, fileName }: Asset): PickedImage {
  if (!base64) throw new Error(`The image picker returned no data for fileName ${fileName}`);
  // The picker reports a JPEG on iOS with the unregistered type image/jpg.
  const mediaType = imageMediaTypeSchema.parse(type === 'image/jpg' ? 'image/jpeg' : type);
  return { base64Data: base64, mediaType };
}

export const photoLibraryImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_IMAGE_DIMENSION,
      maxHeight: MAX_IMAGE_DIMENSION,
      quality: 0.8,
      includeBase64: true,
      // Converts HEIC, which the agents do not accept, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`The image picker failed with ${response.errorCode}: ${response.errorMessage}`);
    }
    // Android before version 13 ignores selectionLimit.
    return (response.assets ?? []).slice(0, maxCount).map(toPickedImage);
  },
};
