/* global jest */
import { Platform } from 'react-native';

/**
 * Overrides `Platform` until `jest.restoreAllMocks()` or the next call.
 * @param {'android' | 'ios'} os The value of `Platform.OS`.
 * @param {number} [version] The value of `Platform.Version`.
 */
export const setPlatform = (os, version = 34) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};
