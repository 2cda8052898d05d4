import { Platform } from 'react-native';

/** Undone by `jest.restoreAllMocks`. */
export const mockAndroid = (apiLevel: number) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};
