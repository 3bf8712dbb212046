import FolderOpen from 'lucide-react-native/icons/folder-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Tablet from 'lucide-react-native/icons/tablet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Group, IconButton, Row } from '../../../components';
import { getServices } from '../../../services';
import { space } from '../../../theme';
import { baseName, pickProjectFiles } from '../../files';
import { attach, inputPath, type Attachment } from '../inputs';

function originOf(input: Attachment): string {
  if (input.source === 'project') return `From ${input.path}`;
  return input.source === 'picker' ? 'From this tablet' : 'The copy from the last run';
}

interface AttachmentListProps {
  projectId: string;
  inputs: Attachment[];
  onChange(inputs: Attachment[]): void;
}

export function AttachmentList({ projectId, inputs, onChange }: AttachmentListProps): ReactNode {
  const add = (added: Attachment[]): void => onChange(added.reduce(attach, inputs));

  const addFromProject = async (): Promise<void> => {
    const paths = await pickProjectFiles(projectId, { title: 'Attach files', multiple: true });
    add(paths.map((path) => ({ name: baseName(path), source: 'project', path })));
  };

  const addFromPicker = async (): Promise<void> => {
    const picked = await getServices().picker.pickFiles({ kind: 'any', multiple: true });
    add(picked.map((file) => ({ name: file.name, source: 'picker', file })));
  };

  return (
    <Group
      title="Input files"
      footer={
        inputs.length > 0
          ? 'Open each by the path shown. input_file_text holds the text of the first, and input_files lists them all.'
          : 'Attached files are copied into the project’s inputs folder.'
      }
    >
      {inputs.map((input) => (
        <Row
          key={input.name}
          mono
          icon={Paperclip}
          label={inputPath(input.name)}
          detail={originOf(input)}
          style={styles.attached}
        >
          <IconButton
            label={`Remove ${input.name}`}
            icon={X}
            iconSize={18}
            onPress={() => onChange(inputs.filter((other) => other !== input))}
          />
        </Row>
      ))}
      <Row label="Attach from project" icon={FolderOpen} tone="accent" onPress={addFromProject} />
      <Row label="Attach from device" icon={Tablet} tone="accent" onPress={addFromPicker} />
    </Group>
  );
}

const styles = StyleSheet.create({
  attached: { paddingRight: space.xs },
});
