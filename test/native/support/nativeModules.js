import { createNativeBilling } from '../../support/nativeBilling';

export const nativeModules = {
  ReactNativeBlobUtil: {
    getConstants: () => ({ CacheDir: '/cache', MainBundleDir: '/Trunkline.app' }),
    addListener: () => {},
    removeListeners: () => {},
    fetchBlob: () => {},
    fetchBlobForm: () => {},
    readFile: jest.fn(async () => 'Zm9udA=='),
    writeFile: jest.fn(async () => 4),
    exists: jest.fn((_path, callback) => callback(true, true)),
    unlink: jest.fn((_path, callback) => callback(null)),
    presentPreview: jest.fn(async () => [null]),
    actionViewIntent: jest.fn(async () => true),
    copyToMediaStore: jest.fn(async () => 'content://media/external/downloads/1'),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: '' })),
  },
  NativeBilling: createNativeBilling(),
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn(async () => {}) },
  RNCClipboard: { setString: jest.fn(), addListener: () => {}, removeListeners: () => {} },
  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCWebViewModule: {},
  RNGetRandomValues: {},
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async () => false,
    resetGenericPasswordForOptions: async () => true,
  },
};
