import { Buffer } from 'node:buffer';
import { createFakePhoto } from '../../dev/fakes/fakePickers';

export const PHOTO_FILE = {
  name: 'lab.png',
  mimeType: 'image/png',
  buffer: Buffer.from(createFakePhoto().uri.split(',')[1], 'base64'),
};

export const TEXT_FILE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('This is not an image.'),
};

/** Presses "Choose from library" and answers the browser's file chooser with `files`. */
export const choosePhotos = async (page, files) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(files);
};

export const sendMessage = async (page, text) => {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
};
