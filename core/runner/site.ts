export const SITE_HOST = 'localhost';
/** Browsers treat localhost as a secure context, so Secure cookies work on it. */
export const SITE_ORIGIN = `http://${SITE_HOST}`;
