import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../src/services/tokenStore';

const keychain = createAsyncStorage('trunkline-keychain');
const KEYS = ['accountId', 'token'];

export const devTokenStore: TokenStore = {
  async getToken() {
    const { accountId, token } = await keychain.getMany(KEYS);
    return accountId && token ? { accountId, token } : null;
  },
  saveToken: ({ accountId, token }) => keychain.setMany({ accountId, token }),
  deleteToken: () => keychain.removeMany(KEYS),
};
