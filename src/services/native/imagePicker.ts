import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { ImagePicker, PickImageResult } from '../imagePicker';

const MAX_DIMENSION_PX = 1024;

const parseResponse = ({ didCancel, errorCode, assets }: ImagePickerResponse): PickImageResult => {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  // Android cannot upload a part without a type; the server detects the format from the bytes.
  const { uri, fileName, type } = assets?.[0] ?? {};
  if (!uri) {
    return { status: 'failed' };
  }
  const formPart = { uri, name: fileName ?? 'image.jpg', type: type ?? 'image/jpeg' };
  return { status: 'picked', image: { uri, formPart } };
};

export const imagePicker: ImagePicker = {
  pickImage: () =>
    launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_DIMENSION_PX,
      maxHeight: MAX_DIMENSION_PX,
      quality: 0.8,
      // Makes iOS convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    }).then(parseResponse, () => ({ status: 'failed' })),
};
