import { SyncError } from './fault';

/** Bounds the size of the credentials, which hold several URLs. */
export const MAX_SERVER_URL_LENGTH = 200;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;
const BASE_URL_PATTERN = /^https?:\/\/[\w.:[\]-]+(\/[\w.~%-]+)*$/;
const LOOPBACK_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Returns an ASCII base URL with no trailing slash, credentials, query or fragment, or `null`. */
export function parseServerUrl(text: string): string | null {
  const input = text.normalize('NFKC').trim();
  try {
    const { href } = new URL(SCHEME_PATTERN.test(input) ? input : `https://${input}`);
    const url = href.replace(/\/$/, '');
    return url.length <= MAX_SERVER_URL_LENGTH && BASE_URL_PATTERN.test(url) ? url : null;
  } catch {
    return null;
  }
}

export function isSecureServerUrl(url: string, allowsPlainHttp: boolean): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || allowsPlainHttp || LOOPBACK_PATTERN.test(hostname);
}

/** Returns the normalised URL, or throws if a token must not be sent to it. */
export function requireServerUrl(text: string | null, allowsPlainHttp: boolean): string {
  const url = text === null ? null : parseServerUrl(text);
  if (url === null) {
    throw new SyncError('noServer', 'The server URL is missing or invalid');
  }
  if (!isSecureServerUrl(url, allowsPlainHttp)) {
    throw new SyncError('insecureServer', `Server URL ${url} does not use HTTPS`);
  }
  return url;
}
