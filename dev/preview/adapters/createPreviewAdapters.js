import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createBrowserDatePicker } from './browserDatePicker';
import { createBrowserImagePicker } from './browserImagePicker';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { createBrowserShare } from './browserShare';
import { createBrowserSpeech } from './browserSpeech';

/**
 * Creates the preview's adapters: the in-memory stand-ins, with a browser
 * implementation where the browser has the capability.
 * @param {object} [overrides] Adapters to add or replace, such as `bluetooth`.
 * @returns {object} The adapters, by name.
 */
export const createPreviewAdapters = overrides =>
  createFakeAdapters({
    datePicker: createBrowserDatePicker(),
    imagePicker: createBrowserImagePicker(),
    secureStorage: createBrowserSecureStorage(),
    share: createBrowserShare(),
    speech: createBrowserSpeech(),
    ...overrides,
  });
