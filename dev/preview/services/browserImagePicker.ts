import type { ImagePicker, PickImageResult } from '../../../src/services/imagePicker';

/** In local storage, which the side panel shares with the app's frame. */
const DENIED_KEY = 'preview.isPhotoAccessDenied';

export const isPhotoAccessDenied = (): boolean => localStorage.getItem(DENIED_KEY) === 'true';

export const setPhotoAccessDenied = (isDenied: boolean): void =>
  localStorage.setItem(DENIED_KEY, String(isDenied));

const chooseFile = (): Promise<PickImageResult> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'picked', image: { uri: URL.createObjectURL(file), formPart: file } }
          : { status: 'cancelled' },
      );
    };
    input.click();
  });

export const browserImagePicker: ImagePicker = {
  pickImage: async () => (isPhotoAccessDenied() ? { status: 'denied' } : chooseFile()),
};
