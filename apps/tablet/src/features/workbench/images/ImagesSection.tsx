import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips, ErrorBoundary, Notice } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { space } from '../../../theme';
import { FileViewer, statEntry, useFileQuery, viewKindOf } from '../../files';
import type { JobPartProps } from '../../jobs';
import { Panel } from '../Panel';

/** A share of the window's height. */
const HEIGHT = 0.34;

/** Milliseconds by which a job's last write may reach the disk after its end. */
const WRITE_LAG_MS = 1000;

function isImage(path: string): boolean {
  const kind = viewKindOf(path);
  return kind === 'image' || kind === 'svg';
}

function WrittenImage({ job, path }: JobPartProps & { path: string }): ReactNode {
  const { projectId, endedAt } = job;
  const { height } = useWindowLayout();
  const { data: file } = useFileQuery([projectId, path, 'stat'], () => statEntry(projectId, path));
  if (file === null) return <Notice strip message={`“${path}” is not in the project now.`} />;
  return (
    <>
      {file && endedAt !== null && file.modifiedAt > endedAt + WRITE_LAG_MS && (
        <Notice strip message="This file has changed since the job wrote it." />
      )}
      <View style={{ height: height * HEIGHT }}>
        <ErrorBoundary name="This image">
          <FileViewer projectId={projectId} path={path} />
        </ErrorBoundary>
      </View>
    </>
  );
}

/** The images that the job's script wrote, one at a time. */
export function ImagesSection({ job }: JobPartProps): ReactNode {
  const [chosen, setChosen] = useState('');
  const paths = job.changedFiles.map(({ path }) => path).filter(isImage);
  const shown = paths.includes(chosen) ? chosen : paths[0];
  if (!shown) return null;
  return (
    <Panel title="Images" note={shown}>
      {paths.length > 1 && (
        <View style={styles.choice}>
          <ChoiceChips
            label="Image"
            options={paths.map((path) => ({ value: path, label: path }))}
            value={shown}
            onChange={(path: string) => setChosen(path)}
          />
        </View>
      )}
      <WrittenImage key={shown} job={job} path={shown} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.md },
});
