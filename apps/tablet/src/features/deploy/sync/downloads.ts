import type { FileVersion, RemoteEntry, Snapshot } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { sumSizes } from '../../files';
import { openZip, type ImportEntry, type ZipEntry } from '../../transfer';

/** Up to this many files come one by one, which costs a request each of the host's hourly limit. */
const MAX_SINGLE_DOWNLOADS = 20;

/** The bytes that an ordinary connection carries in the time that one more request takes. */
const BYTES_WORTH_A_REQUEST = 1024 * 1024;

/** Puts exactly that version at a free sandbox path. */
export type Download = (file: FileVersion, target: string) => Promise<void>;

async function holds(source: string, { id, size }: FileVersion): Promise<boolean> {
  const { files, repoHost } = getServices();
  return (
    (await files.stat(source))?.size === size && (await repoHost.identify({ source, size })) === id
  );
}

export async function downloadOne(
  repo: string,
  file: FileVersion,
  target: string,
  signal?: AbortSignal,
): Promise<void> {
  const { files, repoHost } = getServices();
  if (file.size === 0) return files.write(target, new Uint8Array());
  await repoHost.downloadFile(repo, file.id, target, signal);
  if (!(await holds(target, file))) throw new Error(`“${file.path}” arrived damaged. Try again.`);
}

/** Fetches the `requested` files of a commit. Many come from its archive, fetched at the first call. */
export function createDownload(
  repo: string,
  { commit, entries }: Snapshot,
  requested: FileVersion[],
  { scratchFolder, signal }: { scratchFolder: string; signal?: AbortSignal },
): Download {
  const { files, repoHost } = getServices();
  const unusedBytes = sumSizes(entries) - sumSizes(requested);
  const usesArchive =
    requested.length > MAX_SINGLE_DOWNLOADS &&
    unusedBytes < requested.length * BYTES_WORTH_A_REQUEST;
  let archive: Promise<Map<string, ZipEntry>> | undefined;

  async function openArchive(): Promise<Map<string, ZipEntry>> {
    const location = `${scratchFolder}/archive.zip`;
    await repoHost.downloadArchive(repo, commit, location, signal);
    const zipped = await openZip(location);
    return new Map(zipped.map((entry) => [entry.path.slice(entry.path.indexOf('/') + 1), entry]));
  }

  return async (file, target) => {
    const entry = usesArchive ? (await (archive ??= openArchive())).get(file.path) : undefined;
    if (entry?.kind === 'file' && entry.size === file.size) {
      await entry.copyTo(target);
      if (await holds(target, file)) return;
      await files.remove(target);
    }
    // `.gitattributes` can leave a file out of an archive, or rewrite it there.
    await downloadOne(repo, file, target, signal);
  };
}

export type RemoteImportEntry = ImportEntry & FileVersion;

/** A submodule becomes an empty folder, as in a plain clone. */
export function toImportEntry(entry: RemoteEntry, download: Download): RemoteImportEntry {
  const kind = entry.kind === 'submodule' ? 'folder' : entry.kind;
  return { ...entry, kind, copyTo: (target) => download(entry, target) };
}
