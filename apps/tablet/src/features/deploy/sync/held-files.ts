import { baseName, extensionOf, isSystemLitter, isWithin, PACKAGES_FOLDER } from '../../files';

/** Larger than any key file, and small enough to read at every review. */
const MAX_KEY_FILE_BYTES = 16 * 1024;

/** Every spelling that some file system opens as `.git`, all of which git refuses. */
const GIT_FOLDER = /(^|[/\\])(\.git|git~1)[. ]*([/\\:]|$)/i;
const INVISIBLE_ON_MACOS = /[\u200c-\u200f\u202a-\u202e\u206a-\u206f\ufeff]/g;

/** Also matches duplicates and backups, such as `.env 2` or `prod.env.bak`. */
const ENVIRONMENT_FILE = /^\.env(rc)?([^a-z]|$)|\.env(~|\.(bak|old|orig))?$/i;
const ENVIRONMENT_TEMPLATE = /[.-](example|sample|template)$/i;
const KEY_NAME = /^id_(rsa|dsa|ecdsa|ed25519)[^.]*$|\.(pem|key|p8|p12|pfx|ppk|jks|keystore)$/i;
const KEY_CARRYING_EXTENSIONS = new Set(['', 'asc', 'bak', 'json', 'old', 'orig', 'txt']);

export const PRIVATE_KEY_BLOCK = /-----BEGIN [A-Z ]{0,20}PRIVATE KEY/;

export type HoldReason = 'key' | 'environment' | 'input' | 'cache' | 'litter';

/** False for what neither goes to a repository nor comes from one. */
export function isSyncable(path: string): boolean {
  return !isWithin(path, PACKAGES_FOLDER) && !GIT_FOLDER.test(path.replace(INVISIBLE_ON_MACOS, ''));
}

/** Whether a key could be in this file under a name that does not say so. */
export function mayCarryKey(path: string, size: number): boolean {
  return size > 0 && size <= MAX_KEY_FILE_BYTES && KEY_CARRYING_EXTENSIONS.has(extensionOf(path));
}

/** Why a file of this name stays out of a push unless the user ticks it. */
export function holdReason(path: string): HoldReason | null {
  const name = baseName(path);
  if (KEY_NAME.test(name)) return 'key';
  if (ENVIRONMENT_FILE.test(name) && !ENVIRONMENT_TEMPLATE.test(name)) return 'environment';
  if (/^inputs\//i.test(path)) return 'input';
  if (path.split('/').includes('__pycache__')) return 'cache';
  return isSystemLitter(path) ? 'litter' : null;
}
