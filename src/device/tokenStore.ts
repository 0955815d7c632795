import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../services/tokenStore';

const service = 'trunkline.session';

export const phoneTokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? { accountId: credentials.username, token: credentials.password } : null;
  },
  async saveToken({ accountId, token }) {
    const result = await setGenericPassword(accountId, token, {
      service,
      // THIS_DEVICE_ONLY keeps the token from being restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`setGenericPassword returned false for service "${service}".`);
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
