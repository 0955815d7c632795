import { createHttpBackend } from '../services/backend/httpBackend';
import { createServerAds } from '../services/serverAds';
import { serverUrl } from './config';

export const phoneAds = createServerAds(serverUrl === null ? null : createHttpBackend(serverUrl));
