import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Notice } from '../../../components';
import { getServices } from '../../../services';
import { themedStyles, useTheme } from '../../../theme';
import type { EditorPaneProps } from '../../editor';
import { createConnection } from '../connection';
import { isPage } from '../pages';
import { AddressBar } from './AddressBar';
import { ConsoleDrawer } from './ConsoleDrawer';
import { WidthPicker } from './WidthPicker';

function ProjectPreview({ projectId, activePath, onClose }: EditorPaneProps): ReactNode {
  const { WebPage } = getServices();
  const styles = useStyles();
  const background = useTheme().colors.field;
  const [connection] = useState(() => createConnection(projectId));
  const { store, attach, receive, reset, refresh, open, setLayout, watch } = connection;
  const [width, setWidth] = useState<number | null>(null);
  const generation = useStore(store, (state) => state.generation);
  const unresponsive = useStore(store, (state) => state.unresponsive);
  const stopped = useStore(store, ({ lines }) => lines.some(({ level }) => level === 'stopped'));
  const storageProblem = useStore(store, (state) => state.storageProblem);

  useEffect(() => watch(), [watch]);
  useEffect(() => setLayout({ width, background }), [setLayout, width, background]);
  useEffect(() => {
    if (isPage(activePath)) open(activePath);
  }, [open, activePath]);

  return (
    <View style={styles.pane}>
      <AddressBar connection={connection} onClose={onClose} />
      {unresponsive && (
        <Notice strip tone="warning" message="The page is busy, or is waiting for an answer.">
          <Button label="Restart" variant="plain" onPress={refresh} />
        </Notice>
      )}
      {stopped && (
        <Notice
          strip
          tone="warning"
          message="This page's scripts are off until the next edit or Refresh."
        />
      )}
      {storageProblem !== null && <Notice strip tone="warning" message={storageProblem} />}
      <View style={styles.page}>
        <WebPage
          key={generation}
          ref={attach}
          page="preview"
          label="Page preview"
          backgroundColor={background}
          onMessage={receive}
          onTerminated={reset}
        />
      </View>
      <ConsoleDrawer projectId={projectId} connection={connection}>
        <WidthPicker width={width} onChange={setWidth} />
      </ConsoleDrawer>
    </View>
  );
}

export function PreviewPane(props: EditorPaneProps): ReactNode {
  return <ProjectPreview key={props.projectId} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.field },
  page: { flex: 1 },
}));
