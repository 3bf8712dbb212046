import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Plus from 'lucide-react-native/icons/plus';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar, IconButton, reportingErrors, Text, Touchable } from '../../../components';
import { useWindowLayout } from '../../../hooks';
import { radius, space, themedStyles } from '../../../theme';
import { closeProject, useProject } from '../../projects';
import { canRun, showCommandMenu } from '../commands/command-lists';
import { goToLine } from '../commands/navigation';
import { saveNow } from '../commands/workspace-commands';
import { positionOf, usePositions } from '../documents/positions';
import { selectActiveTab, showsCode, useTabs } from '../documents/tabs-store';
import type { EditorCommand, EditorContext } from '../editor-tool';
import { getToolbarLayout } from '../layout';
import { showSearch } from '../search/show-search';
import { showActionsFor } from '../tree/tree-actions';
import { ToolButton } from './ToolButton';

function CursorPosition(): ReactNode {
  const styles = useStyles();
  const tab = useTabs(selectActiveTab);
  const position = usePositions((positions) => tab && positionOf(tab.id, positions));
  if (!tab || !position || !showsCode(tab)) return null;
  return (
    <Touchable
      aria-label={`Line ${position.line}, column ${position.column}`}
      accessibilityHint="Go to line"
      style={styles.position}
      onPress={() => reportingErrors(() => goToLine(tab))}
    >
      <Text variant="mono" tone="detail">
        {`${position.line}:${position.column}`}
      </Text>
    </Touchable>
  );
}

function SaveButton(): ReactNode {
  const styles = useStyles();
  const unsaved = useTabs((state) => state.tabs.some((tab) => tab.unsaved));
  return (
    <IconButton
      label="Save"
      icon={Save}
      tone={unsaved ? 'accent' : undefined}
      style={unsaved && styles.unsaved}
      onPress={saveNow}
    />
  );
}

interface ToolbarProps {
  context: EditorContext;
  commands: EditorCommand[];
  treeShown: boolean;
  onToggleTree(): void;
}

export function Toolbar({ context, commands, treeShown, onToggleTree }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const project = useProject(context.projectId);
  const { width, barFontScale } = useWindowLayout();
  const { isWide, compact, toolCount } = getToolbarLayout(width, barFontScale);
  const tools = commands.filter(({ placement }) => placement === 'toolbar');
  const shownTools =
    tools.length <= toolCount
      ? tools
      : tools.filter((tool) => canRun(tool, context)).slice(0, toolCount);
  const showMore = (): Promise<void> =>
    showCommandMenu([
      ...tools.filter((tool) => !shownTools.includes(tool)),
      ...commands.filter((command) => command.placement === 'menu' && canRun(command)),
    ]);

  return (
    <Bar role="toolbar" aria-label="Editor" style={styles.bar}>
      <IconButton label="Close project" icon={ChevronLeft} iconSize={22} onPress={closeProject} />
      <IconButton
        label={treeShown ? 'Hide files' : 'Show files'}
        icon={PanelLeft}
        onPress={onToggleTree}
      />
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {project?.name}
      </Text>
      {isWide && <CursorPosition />}
      <SaveButton />
      {isWide && (
        <>
          <IconButton
            label="New file or folder"
            icon={Plus}
            onPress={() => showActionsFor(context.projectId, '', 'folder')}
          />
          <IconButton label="Search project" icon={Search} onPress={showSearch} />
          <View style={styles.rule} />
        </>
      )}
      {shownTools.map((tool) => (
        <ToolButton key={tool.id} command={tool} context={context} compact={compact} />
      ))}
      <IconButton label="More" icon={Ellipsis} onPress={showMore} />
    </Bar>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.toolbar,
  },
  title: { flex: 1, marginHorizontal: space.sm },
  position: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  unsaved: { backgroundColor: tints.accent },
  rule: { width: 1, height: 20, marginHorizontal: space.xs, backgroundColor: colors.divider },
}));
