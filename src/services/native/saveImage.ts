import { copyFile, PicturesDirectoryPath, scanFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import NativeShare from 'react-native-share';
import type { LocalFile, SaveImageResult } from '../files';
import { share } from './share';

/** From Android 11, an app can add to the Pictures directory without a permission. */
const ANDROID_11_API_LEVEL = 30;

const isCancellation = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === 'CANCELLED';

const exportToFilesApp = async (file: LocalFile): Promise<SaveImageResult> => {
  try {
    await NativeShare.open({ url: file.uri, type: file.mimeType, saveToFiles: true });
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
};

const copyToPicturesDirectory = async (file: LocalFile): Promise<SaveImageResult> => {
  // The name must be unique: the app cannot overwrite a file from a previous install.
  const path = `${PicturesDirectoryPath}/${Date.now()}-${file.name}`;
  await copyFile(file.uri, path);
  await scanFile(path);
  return 'saved';
};

export const saveImage = async (file: LocalFile): Promise<SaveImageResult> => {
  if (Platform.OS !== 'android') {
    return exportToFilesApp(file);
  }
  if (Platform.Version >= ANDROID_11_API_LEVEL) {
    return copyToPicturesDirectory(file);
  }
  await share.shareFile(file);
  return 'delegated';
};
