import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibraryImagePicker } from './photo-library-image-picker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('reports image/jpg as image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ base64: 'AAAA', type: 'image/jpg' }] });

  expect(await photoLibraryImagePicker.pickImages(1)).toEqual([
    { base64Data: 'AAAA', mediaType: 'image/jpeg' },
  ]);
});

test('returns no images when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoLibraryImagePicker.pickImages(1)).toEqual([]);
});

test('returns at most maxCount images', async () => {
  launchImageLibrary.mockResolvedValue({ assets: Array(3).fill({ base64: 'AAAA', type: 'image/png' }) });

  expect(await photoLibraryImagePicker.pickImages(2)).toHaveLength(2);
});

test('rejects with the error code of the picker', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoLibraryImagePicker.pickImages(1)).rejects.toThrow('permission');
});
