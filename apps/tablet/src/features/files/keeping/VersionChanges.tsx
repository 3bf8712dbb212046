import FileDigit from 'lucide-react-native/icons/file-digit';
import type { ReactNode } from 'react';
import { EmptyState, Loaded, Notice } from '../../../components';
import { formatSize, getServices } from '../../../services';
import { DiffView } from '../diff/DiffView';
import { absolutePath } from '../listing';
import { decodeText, looksBinary } from '../text/codec';
import { ENCODINGS, type TextEncoding } from '../text/encodings';
import { MAX_EDITABLE_BYTES } from '../text/text-file';
import { useFileQuery } from '../use-file-query';
import { EncodingList } from '../viewers/EncodingList';
import { versionLocation } from './history';
import type { Version } from './versions';

interface VersionChangesProps {
  projectId: string;
  version: Version;
  /** Applies to content that is not valid Unicode. */
  encoding: TextEncoding | undefined;
  onChooseEncoding(encoding: TextEncoding): void;
}

type Content =
  | { kind: 'text'; text: string }
  | { kind: 'undecodable'; bytes: Uint8Array }
  | { kind: 'unsupported' };

/** A missing file reads as empty text. A binary or oversized one is `unsupported`. */
async function readContent(location: string, encoding?: TextEncoding): Promise<Content> {
  const { files } = getServices();
  const stat = await files.stat(location);
  if (!stat) return { kind: 'text', text: '' };
  if (stat.size > MAX_EDITABLE_BYTES) return { kind: 'unsupported' };
  const bytes = await files.read(location);
  if (looksBinary(bytes)) return { kind: 'unsupported' };
  const decoded = decodeText(bytes) ?? decodeText(bytes, encoding);
  return decoded ? { kind: 'text', text: decoded.text } : { kind: 'undecodable', bytes };
}

/** Shows the diff from `version` to the current file. */
export function VersionChanges({
  projectId,
  version,
  encoding,
  onChooseEncoding,
}: VersionChangesProps): ReactNode {
  const { path, replacedAt } = version;
  const query = useFileQuery([projectId, path, 'comparison', replacedAt, encoding], () =>
    Promise.all([
      readContent(versionLocation(projectId, version), encoding),
      readContent(absolutePath(projectId, path), encoding),
    ]),
  );

  function renderEncodingList(bytes: Uint8Array): ReactNode {
    return (
      <>
        {encoding && (
          <Notice
            strip
            tone="warning"
            message={`Part of it is not ${ENCODINGS[encoding].label}. Try another.`}
          />
        )}
        <EncodingList
          path={path}
          bytes={bytes}
          hint="It is used only to show the changes."
          onChoose={onChooseEncoding}
        />
      </>
    );
  }

  function renderComparison([before, after]: [Content, Content]): ReactNode {
    if (before.kind === 'unsupported' || after.kind === 'unsupported') {
      return (
        <EmptyState
          icon={FileDigit}
          title="No comparison for this file"
          message={`Only text up to ${formatSize(MAX_EDITABLE_BYTES)} is compared. You can still restore this version, and the present one will be kept.`}
        />
      );
    }
    if (before.kind === 'undecodable') return renderEncodingList(before.bytes);
    if (after.kind === 'undecodable') return renderEncodingList(after.bytes);
    return (
      <DiffView before={before.text} after={after.text} caption="Changes since this version" />
    );
  }

  return (
    <Loaded query={query} failure="Could not open this version">
      {renderComparison}
    </Loaded>
  );
}
