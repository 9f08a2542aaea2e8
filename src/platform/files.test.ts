import { deviceFiles } from './files';

const mockFile = { uri: 'file:///cache/menu.csv', create: jest.fn(), write: jest.fn() };
const mockImageContext = {
  resize: jest.fn(),
  renderAsync: async () => ({
    saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///converted.${format}` }),
  }),
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const imagePicker = jest.requireMock('expo-image-picker');
const { shareAsync } = jest.requireMock('expo-sharing');

function pickLibraryPhoto(width: number) {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', width }],
  });
  return deviceFiles.pickPhoto('library');
}

beforeEach(() => jest.clearAllMocks());

describe('pickMenuFile', () => {
  it('uploads the file from its URI', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///menu.csv', name: 'menu.csv' }] });
    const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();

    (await deviceFiles.pickMenuFile())?.buildFormData('file');

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///menu.csv',
      name: 'menu.csv',
      type: 'application/octet-stream',
    });
  });

  it('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickMenuFile()).toBeNull();
  });
});

describe('pickPhoto', () => {
  it('converts the photo to JPEG', async () => {
    expect(await pickLibraryPhoto(800)).toMatchObject({ previewUri: 'file:///converted.jpeg' });
  });

  it('shrinks a photo that is wider than 1600 pixels', async () => {
    await pickLibraryPhoto(4032);

    expect(mockImageContext.resize).toHaveBeenCalledWith({ width: 1600 });
  });

  it('does not enlarge a small photo', async () => {
    await pickLibraryPhoto(800);

    expect(mockImageContext.resize).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceFiles.pickPhoto('camera')).toEqual({ status: 'permission_denied' });
  });
});

describe('shareCsvFile', () => {
  const content = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);

  it('writes the bytes unchanged', async () => {
    await deviceFiles.shareCsvFile('menu.csv', content.buffer);

    expect(mockFile.write).toHaveBeenCalledWith(content);
  });

  it('opens the share sheet with the written file', async () => {
    await deviceFiles.shareCsvFile('menu.csv', content.buffer);

    expect(shareAsync).toHaveBeenCalledWith(
      mockFile.uri,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });
});
