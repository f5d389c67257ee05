import NativeShare from 'react-native-share';
import { setPlatform } from '../../../../test/native/setPlatform';
import { share } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharePdf = async () => {
  await share.shareFile({
    fileName: 'Summary v1.2.pdf',
    mimeType: 'application/pdf',
    base64: 'JVBERg==',
  });
  return NativeShare.open.mock.lastCall[0];
};

it.each([
  ['android', 'Summary v1.2'],
  ['ios', 'Summary v1.2.pdf'],
])('names the file on %s "%s"', async (os, expected) => {
  setPlatform(os);
  expect((await sharePdf()).filename).toBe(expected);
});

it('keeps the file out of external storage', async () => {
  expect((await sharePdf()).useInternalStorage).toBe(true);
});

it('does not treat a dismissal as a failure', async () => {
  await share.shareText({ title: 'Report', message: 'All steady.' });
  expect(NativeShare.open.mock.lastCall[0].failOnCancel).toBe(false);
});
