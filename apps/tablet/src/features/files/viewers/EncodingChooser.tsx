import type { ReactNode } from 'react';
import { Loaded, toast } from '../../../components';
import { ENCODINGS, type TextEncoding } from '../text/encodings';
import { FIRST_PART_BYTES, readOpening } from '../text/first-part';
import { MAX_EDITABLE_BYTES, readTextFile } from '../text/text-file';
import { useFileQuery } from '../use-file-query';
import { EncodingList } from './EncodingList';

interface EncodingChooserProps {
  projectId: string;
  path: string;
  size: number;
  /** Called only with an encoding in which the file can be read. */
  onChoose(encoding: TextEncoding): unknown;
}

export function EncodingChooser({
  projectId,
  path,
  size,
  onChoose,
}: EncodingChooserProps): ReactNode {
  const length = size > MAX_EDITABLE_BYTES ? FIRST_PART_BYTES : size;
  const query = useFileQuery([projectId, path, 'opening', length], () =>
    readOpening(projectId, path, length),
  );

  async function chooseEncoding(encoding: TextEncoding): Promise<void> {
    const { kind } = await readTextFile(projectId, path, encoding);
    if (kind !== 'undecodable') await onChoose(encoding);
    else toast(`Part of this file is not ${ENCODINGS[encoding].label}. Try another.`, 'warning');
  }

  return (
    <Loaded query={query} failure="Could not open this file">
      {(bytes) => (
        <EncodingList
          path={path}
          bytes={bytes}
          hint="Your edits are saved in that encoding too."
          onChoose={chooseEncoding}
        />
      )}
    </Loaded>
  );
}
