import type { ImagePicker } from '../../../src/services/imagePicker';

export const browserImagePicker: ImagePicker = { pickImage: async () => ({ status: 'denied' }) };
