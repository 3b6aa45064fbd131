import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { recognizeText } from 'expo-mlkit-ocr';

import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { READY_FRAME } from '../../src/engine/phone/frames';
import { recognizeJpeg } from '../../src/platform/phone/phoneOcr';
import { createPhonePageEngine } from '../../src/platform/phone/phonePageEngine';
import { shrinkPhoto } from '../../src/platform/phone/shrinkPhoto';

const mockInject = jest.fn();

jest.mock('../../assets/engine/engine.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///cache/engine.html' }]] }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return <View testID="web view" {...props} />;
  };
});

const webView = () => screen.queryByTestId('web view', { includeHiddenElements: true });

afterEach(() => jest.useRealTimers());

it('mounts a web view for a job, and drops it with a message when its process dies', async () => {
  jest.useFakeTimers();
  const { engine, EngineHost } = createPhonePageEngine(new FakeMediaStore());
  render(<EngineHost />);
  expect(webView()).toBeNull();

  const result = engine.run('inspectFile', { mediaId: 'policy' }).catch((error) => error);
  await waitFor(() => expect(webView()).toHaveProp('source', { uri: 'file:///cache/engine.html' }));
  expect(mockInject).not.toHaveBeenCalled();
  fireEvent(webView(), 'message', { nativeEvent: { data: READY_FRAME } });
  expect(mockInject).toHaveBeenCalledWith(expect.stringContaining('inspectFile'));

  await act(async () => fireEvent(webView(), 'renderProcessGone'));
  expect((await result).message).toMatch('stopped unexpectedly');
  expect(webView()).toBeNull();
});

describe('the phone’s OCR', () => {
  const box = { x: 1, y: 2, width: 30, height: 10 };

  it('gives lines of words, lends a line’s box to a word with none, and leaves no file', async () => {
    const elements = [
      { text: 'Meera', boundingBox: { ...box, width: 12 } },
      { text: 'Nair', boundingBox: {} },
    ];
    recognizeText.mockImplementation(async (uri) => {
      expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2));
      return { blocks: [{ lines: [{ boundingBox: box, elements }] }] };
    });
    expect(await recognizeJpeg(Uint8Array.of(1, 2))).toEqual([
      [
        { text: 'Meera', box: { ...box, width: 12 } },
        { text: 'Nair', box },
      ],
    ]);
    expect(Paths.cache.list()).toEqual([]);
  });

  it('names a failure, and still leaves no file', async () => {
    recognizeText.mockRejectedValue(new Error('Text recognition failed'));
    await expect(recognizeJpeg(Uint8Array.of(1))).rejects.toThrow('could not read the page');
    expect(Paths.cache.list()).toEqual([]);
  });
});

it('shrinks a large photo natively, reports its full size, and lets go of everything', async () => {
  const media = new FakeMediaStore();
  await media.put('photo', Uint8Array.of(1));
  const copy = new File(Paths.cache, 'copy.jpg');
  copy.write(Uint8Array.of(9));
  const release = jest.fn();
  const image = { width: 8000, height: 4500, release, saveAsync: async () => ({ uri: copy.uri }) };
  const editor = { release, renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  ImageManipulator.manipulate.mockReturnValue(editor);

  expect(await shrinkPhoto(media, 'photo', false)).toEqual({
    bytes: Uint8Array.of(9),
    size: { width: 8000, height: 4500 },
  });
  expect(editor.resize).toHaveBeenCalledWith({ width: 4000 });
  expect(release).toHaveBeenCalledTimes(3);
  expect(copy.exists).toBe(false);
});
