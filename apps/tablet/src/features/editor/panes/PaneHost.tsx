import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ErrorBoundary, Hideable } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { themedStyles } from '../../../theme';
import type { EditorContext, EditorPane } from '../editor-tool';
import { paneWidthWithin } from '../layout';
import { sendCommand } from '../page/connection';
import { PaneDivider } from './PaneDivider';
import { closePane, revealCode, showPane, usePanes } from './panes-store';
import { PaneSwitcher } from './PaneSwitcher';

interface PaneHostProps {
  panes: EditorPane[];
  context: EditorContext | null;
  /** Points that the code and the pane share. */
  room: number;
  /** The code. It keeps one place in the tree of views, so that its web view is never remounted. */
  children: ReactNode;
}

/** Lays the open panes beside the code on a wide window, and over it on a narrow one. */
export function PaneHost({ panes, context, room, children }: PaneHostProps): ReactNode {
  const styles = useStyles();
  const { wide } = useWindowLayout();
  const { open, front, codeInFront, widths } = usePanes();
  const mounted = open.flatMap((id) => panes.find((pane) => pane.id === id) ?? []);
  const shown = wide || !codeInFront ? mounted.find((pane) => pane.id === front) : undefined;
  const beside = wide ? shown : undefined;
  const width = beside ? paneWidthWithin(room, widths[beside.id] ?? beside.width) : room;
  const codeShown = wide || !shown;
  const choices = mounted.map((pane) => ({
    title: pane.title,
    selected: pane === shown,
    onPress: () => showPane(pane.id),
  }));

  useEffect(() => {
    if (!codeShown) sendCommand('blur');
  }, [codeShown]);
  // A native text field keeps the focus while hidden. A layout effect's cleanup runs before the
  // next pane's `autoFocus`, which the effect itself would undo.
  useLayoutEffect(() => {
    return () => Keyboard.dismiss();
  }, [shown?.id]);

  return (
    <View collapsable={false} style={styles.fill}>
      {!wide && mounted.length > 0 && (
        <PaneSwitcher
          choices={[{ title: 'Code', selected: codeShown, onPress: revealCode }, ...choices]}
        />
      )}
      <View collapsable={false} style={styles.columns}>
        <Hideable visible={codeShown}>{children}</Hideable>
        <Hideable
          visible={!!shown}
          style={beside && [styles.beside, { minWidth: width, maxWidth: width }]}
        >
          {wide && mounted.length > 1 && <PaneSwitcher choices={choices} />}
          <View collapsable={false} style={styles.fill}>
            {context &&
              mounted.map(({ id, title, Component }) => (
                <Hideable key={id} visible={id === shown?.id}>
                  <ErrorBoundary name={title}>
                    <Component
                      {...context}
                      visible={id === shown?.id}
                      onClose={() => closePane(id)}
                    />
                  </ErrorBoundary>
                </Hideable>
              ))}
          </View>
        </Hideable>
        {beside && <PaneDivider paneId={beside.id} width={width} room={room} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  beside: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
