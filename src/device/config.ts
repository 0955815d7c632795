import Config from 'react-native-config';

/** `SERVER_URL` of `.env.app` without a trailing slash, or null in a build that has no server. */
export const serverUrl: string | null = Config.SERVER_URL?.trim().replace(/\/+$/, '') || null;
