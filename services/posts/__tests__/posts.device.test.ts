import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { devicePostServices } from '../posts.device';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));

const STORY = { width: 1080, height: 1920 };
const { imaging, pictures } = devicePostServices({ clock: { now: () => 0 } });

let calls;
let unreleased;

function held(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

/** Makes the manipulator find an image of this size, and note what it is asked to do. */
function manipulating(
  size,
  saveAsync = async (options) => (calls.push(['save', options]), { uri: 'saved' })
) {
  ImageManipulator.manipulate.mockImplementation(() => {
    const context = held({
      crop: (box) => (calls.push(['crop', box]), context),
      resize: (to) => (calls.push(['resize', to]), context),
      renderAsync: async () => held({ ...size, saveAsync }),
    });
    return context;
  });
}

function fileIn(folder, name) {
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write('abc');
  return file;
}

function picking(file, decoded) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  Image.loadAsync.mockImplementation(async () => held({ scale: 1, ...decoded }));
  manipulating(decoded);
}

beforeEach(() => {
  calls = [];
  unreleased = new Set();
  releaseCapture.mockClear();
  captureRef.mockResolvedValue('file:///capture.png');
});

afterEach(() => expect(unreleased.size).toBe(0));

test.each([
  [1080, 1920, ['crop', { originX: 0, originY: 0, ...STORY }]],
  [1082, 1921, ['crop', { originX: 0, originY: 0, ...STORY }]],
  [1079, 1920, ['resize', STORY]],
  [1620, 2880, ['resize', STORY]],
])('a capture of %i by %i is saved at exactly a story’s size', async (width, height, edit) => {
  manipulating({ width, height });
  expect(await imaging.capture('view', STORY)).toBe('saved');
  expect(captureRef).toHaveBeenLastCalledWith('view', { format: 'png' });
  expect(calls).toEqual([edit, ['save', { format: 'png' }]]);
});

test('a save that fails leaves no capture or bitmap behind', async () => {
  manipulating(STORY, () => Promise.reject(new Error('Disk full')));
  await expect(imaging.capture('view', STORY)).rejects.toThrow('Disk full');
  expect(releaseCapture).toHaveBeenCalledWith('file:///capture.png');
});

test('a photo is decoded small, and the picker’s copy is deleted', async () => {
  const copy = fileIn(Paths.cache, 'huge.jpeg');
  picking(copy, { width: 2560, height: 1600 });
  expect(await imaging.pick('photo')).toEqual({
    uri: 'saved',
    format: 'jpeg',
    width: 2560,
    height: 1600,
  });
  expect(Image.loadAsync).toHaveBeenLastCalledWith(
    { uri: copy.uri },
    { maxWidth: 2560, maxHeight: 2560 }
  );
  expect(copy.exists).toBe(false);
});

test('a small logo stays a PNG of its own size, and an original outside the cache stays', async () => {
  const original = fileIn(Paths.document, 'logo.png');
  picking(original, { width: 200, height: 80 });
  expect(await imaging.pick('logo')).toMatchObject({ format: 'png', width: 200, height: 80 });
  expect(original.exists).toBe(true);
});

test('a cancelled picker gives nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imaging.pick('photo')).toBeNull();
});

test('pictures are kept by name, copied as base64 and erased', async () => {
  await pictures.keep('one.png', fileIn(Paths.cache, 'shrunk.png').uri);
  expect(await pictures.readBase64('one.png')).toBe('YWJj');
  await pictures.writeBase64('two.png', 'YWJj');
  await pictures.eraseAll(['two.png']);
  expect(await pictures.readBase64('one.png')).toBeNull();
  expect(await new File(pictures.uriOf('two.png')).text()).toBe('abc');
  await pictures.eraseAll();
  expect(pictures.uriOf('two.png')).toBeNull();
});

test('a name from a backup cannot leave the pictures’ folder', async () => {
  await expect(pictures.writeBase64('../other.png', 'YWJj')).rejects.toThrow();
});
