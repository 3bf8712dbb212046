import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Loaded, Notice } from '../../../components';
import { formatSize } from '../../../services';
import { themedStyles } from '../../../theme';
import type { TextEncoding } from '../text/encodings';
import { readFirstPart } from '../text/first-part';
import { MAX_EDITABLE_BYTES, readTextFile } from '../text/text-file';
import { useFileQuery } from '../use-file-query';
import { EncodingChooser } from './EncodingChooser';
import { FileCard } from './FileCard';
import { ImageView } from './ImageView';
import { LinesView } from './LinesView';
import { MarkdownView } from './MarkdownView';
import { SvgView } from './SvgView';
import { TableView } from './TableView';
import { viewKindOf } from './view-kind';

interface FileViewerProps {
  projectId: string;
  path: string;
  /** The editor's text, saved or not. Without it the file is read from disk. */
  text?: string;
  encoding?: TextEncoding;
  /** The user has named the encoding of a file that is not UTF-8. */
  onChooseEncoding?(encoding: TextEncoding): unknown;
}

type Content = { size: number } & (
  { kind: 'binary' } | { kind: 'undecodable' } | { kind: 'text' | 'first-part'; text: string }
);

async function loadContent(
  projectId: string,
  path: string,
  encoding?: TextEncoding,
): Promise<Content> {
  const file = await readTextFile(projectId, path, encoding);
  const { size } = file;
  if (file.kind === 'text') return { kind: 'text', size, text: file.text };
  if (file.kind !== 'too-large') return { kind: file.kind, size };
  const text = await readFirstPart(projectId, path, encoding);
  return text === null ? { kind: 'undecodable', size } : { kind: 'first-part', size, text };
}

function TextView(props: { path: string; text: string; partial?: boolean }): ReactNode {
  const { path, text, partial } = props;
  const kind = viewKindOf(path);
  if (kind === 'table') return <TableView text={text} partial={partial} />;
  if (kind === 'svg' && !partial) return <SvgView path={path} markup={text} />;
  return kind === 'markdown' && !partial ? <MarkdownView text={text} /> : <LinesView text={text} />;
}

function StoredFile({ projectId, path, encoding, onChooseEncoding }: FileViewerProps): ReactNode {
  const [chosen, setChosen] = useState(encoding);
  const [takenForText, setTakenForText] = useState(false);
  const query = useFileQuery([projectId, path, 'content', chosen], () =>
    loadContent(projectId, path, chosen),
  );

  function choose(next: TextEncoding): unknown {
    setChosen(next);
    return onChooseEncoding?.(next);
  }

  function renderContent(content: Content): ReactNode {
    const file = { projectId, path, size: content.size };
    if (content.kind === 'binary' && !takenForText) {
      return (
        <FileCard {...file} reason="This is not a text file.">
          <Button label="Open as text" variant="plain" onPress={() => setTakenForText(true)} />
        </FileCard>
      );
    }
    if (!('text' in content)) return <EncodingChooser {...file} onChoose={choose} />;
    const partial = content.kind === 'first-part';
    return (
      <>
        {partial && (
          <Notice
            strip
            message={`Read-only: this is the first part of ${formatSize(content.size)}. Files up to ${formatSize(MAX_EDITABLE_BYTES)} can be edited.`}
          />
        )}
        <TextView path={path} text={content.text} partial={partial} />
      </>
    );
  }

  return (
    <Loaded query={query} failure="Could not open this file">
      {renderContent}
    </Loaded>
  );
}

/** Shows any file read-only, in the viewer that suits it. It fills its parent. */
export function FileViewer(props: FileViewerProps): ReactNode {
  const styles = useStyles();
  const { projectId, path, text } = props;
  return (
    <View key={`${projectId}/${path}`} style={styles.viewer}>
      {viewKindOf(path) === 'image' ? (
        <ImageView projectId={projectId} path={path} />
      ) : text === undefined ? (
        <StoredFile {...props} />
      ) : (
        <TextView path={path} text={text} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
}));
