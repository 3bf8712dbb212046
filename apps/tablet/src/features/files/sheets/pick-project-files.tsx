import File from 'lucide-react-native/icons/file';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FileEntry } from '@coilpad/contracts';
import { Button, Checkbox, Row, SheetBody, showSheet, Text } from '../../../components';
import { countOf, formatSize } from '../../../services';
import { baseName } from '../paths';
import { FolderBrowser } from './FolderBrowser';

interface PickOptions {
  title: string;
  multiple?: boolean;
  /** Files that it refuses are shown, but cannot be chosen. */
  accept?(path: string): boolean;
}

interface FilesFormProps extends PickOptions {
  projectId: string;
  close(paths?: string[]): void;
}

function FilesForm({ projectId, title, multiple, accept, close }: FilesFormProps): ReactNode {
  const [folder, setFolder] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);

  function renderFile({ path, size }: FileEntry): ReactElement {
    const row = {
      mono: true,
      label: baseName(path),
      disabled: accept?.(path) === false,
      children: (
        <Text variant="detail" tone="detail">
          {formatSize(size)}
        </Text>
      ),
    };
    const others = chosen.filter((other) => other !== path);
    return multiple ? (
      <Checkbox
        {...row}
        checked={chosen.includes(path)}
        onChange={(checked) => setChosen(checked ? [...others, path] : others)}
      />
    ) : (
      <Row {...row} icon={File} onPress={() => close([path])} />
    );
  }

  return (
    <SheetBody
      title={title}
      scroll={false}
      footer={
        <>
          {multiple && (
            <Button
              label="Done"
              note={chosen.length > 0 ? countOf(chosen.length, 'file') : undefined}
              disabled={chosen.length === 0}
              onPress={() => close(chosen)}
            />
          )}
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      <FolderBrowser
        projectId={projectId}
        folder={folder}
        onEnter={setFolder}
        renderFile={renderFile}
      />
    </SheetBody>
  );
}

/** Lets the user choose among a project's files. Empty when they cancel. */
export async function pickProjectFiles(projectId: string, options: PickOptions): Promise<string[]> {
  const paths = await showSheet<string[]>(
    (close) => <FilesForm {...options} projectId={projectId} close={close} />,
    { label: options.title },
  );
  return paths ?? [];
}
