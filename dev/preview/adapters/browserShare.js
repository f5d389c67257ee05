import { createFakeShare } from '../../fakes/fakeOutputs';

/** @import {Share} from '../../../src/services/interfaces' */

/** @returns {Share} The recording stand-in; a shared file is also downloaded. */
export const createBrowserShare = () => {
  const share = createFakeShare();
  return {
    ...share,
    shareFile: async file => {
      await share.shareFile(file);
      const link = document.createElement('a');
      link.href = `data:${file.mimeType};base64,${file.base64}`;
      link.download = file.fileName;
      link.click();
    },
  };
};
