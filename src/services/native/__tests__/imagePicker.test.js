import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSETS = [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }];

it('returns a React Native file part for each photo', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSETS[0]] });
  const [photo] = await imagePicker.takePhoto();
  expect(await imagePicker.createUploadPart(photo.uri)).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('returns no photos after a cancellation', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.takePhoto()).toEqual([]);
});

it('applies the limit when the system picker ignores it', async () => {
  launchImageLibrary.mockResolvedValue({ assets: ASSETS });
  expect(await imagePicker.pickPhotos({ limit: 1 })).toHaveLength(1);
});

it("rejects with the library's error code", async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(imagePicker.takePhoto()).rejects.toMatchObject({
    code: 'camera_unavailable',
  });
});
