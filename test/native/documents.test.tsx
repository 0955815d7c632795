import { Platform, TurboModuleRegistry } from 'react-native';
import { phoneDocuments } from '../../src/device/documents';

const nativeFiles = TurboModuleRegistry.get('ReactNativeBlobUtil');
const nativeShare = TurboModuleRegistry.get('RNShare');
const file = { name: 'certificate.pdf', base64: 'JVBERg==' };
const CACHED_PATH = '/cache/documents/certificate.pdf';

const platform = jest.replaceProperty(Platform, 'OS', 'ios');
const getVersion = jest.spyOn(Platform, 'Version', 'get');

const createNativeError = code => Object.assign(new Error(code), { code });

beforeEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on both platforms: %s', os => {
  beforeEach(() => void platform.replaceValue(os));

  test.each(['open', 'share', 'save'])('%s writes the file to the cache', async action => {
    await phoneDocuments[action](file);
    expect(nativeFiles.writeFile.mock.lastCall.slice(0, 3)).toEqual([
      CACHED_PATH,
      'base64',
      file.base64,
    ]);
  });

  test.each(['open', 'share', 'save'])('%s rejects when the write fails', async action => {
    nativeFiles.writeFile.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
    await expect(phoneDocuments[action](file)).rejects.toThrow('EUNSPECIFIED');
  });

  test('a cancelled share is no error', async () => {
    nativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
    await expect(phoneDocuments.share(file)).resolves.toBeUndefined();
  });

  test('deleteAll removes the output directory', async () => {
    await phoneDocuments.deleteAll();
    expect(nativeFiles.unlink.mock.lastCall[0]).toBe('/cache/documents');
  });

  test('deleteAll does nothing when no file was written', async () => {
    nativeFiles.exists.mockImplementationOnce((_path, callback) => callback(false, false));
    await phoneDocuments.deleteAll();
    expect(nativeFiles.unlink).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => void platform.replaceValue('ios'));

  test('fonts are read from the main bundle', async () => {
    await phoneDocuments.readFont('Pretendard-Bold');
    expect(nativeFiles.readFile).toHaveBeenCalledWith(
      '/Trunkline.app/Pretendard-Bold.ttf',
      'base64',
      false,
    );
  });

  test('open presents the system preview', async () => {
    await phoneDocuments.open(file);
    expect(nativeFiles.presentPreview.mock.lastCall[0]).toBe(`file://${CACHED_PATH}`);
  });

  test('save exports to Files', async () => {
    expect(await phoneDocuments.save(file)).toBe('saved_to_files');
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      urls: [`file://${CACHED_PATH}`],
      saveToFiles: true,
    });
  });

  test('a cancelled save is no error', async () => {
    nativeShare.open.mockRejectedValueOnce(createNativeError('CANCELLED'));
    expect(await phoneDocuments.save(file)).toBe('unconfirmed');
  });
});

describe('on Android', () => {
  beforeEach(() => void platform.replaceValue('android'));

  test('fonts are read from the assets', async () => {
    await phoneDocuments.readFont('Pretendard-Bold');
    expect(nativeFiles.readFile).toHaveBeenCalledWith(
      'bundle-assets://fonts/Pretendard-Bold.ttf',
      'base64',
      false,
    );
  });

  test('open starts a view intent', async () => {
    await phoneDocuments.open(file);
    expect(nativeFiles.actionViewIntent).toHaveBeenCalledWith(CACHED_PATH, 'application/pdf', null);
  });

  test('open reports a phone with no PDF viewer', async () => {
    nativeFiles.actionViewIntent.mockRejectedValueOnce(createNativeError('ENOAPP'));
    expect(await phoneDocuments.open(file)).toBe('no_viewer');
  });

  test('save copies to Downloads from API level 29', async () => {
    getVersion.mockReturnValue(29);
    expect(await phoneDocuments.save(file)).toBe('saved_to_downloads');
    expect(nativeFiles.copyToMediaStore).toHaveBeenCalledWith(
      { name: file.name, parentFolder: '', mimeType: 'application/pdf' },
      'Download',
      CACHED_PATH,
    );
  });

  test('save uses the share sheet below API level 29', async () => {
    getVersion.mockReturnValue(28);
    await phoneDocuments.save(file);
    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      url: `file://${CACHED_PATH}`,
      type: 'application/pdf',
    });
  });
});
