import Code from 'lucide-react-native/icons/code';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Bar, Button, IconButton, Text, Touchable } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { baseName, shareFile, viewKindOf } from '../../files';
import { activateTab, closeTab, setRendered } from '../documents/tabs';
import { selectActiveTab, useTabs, type Tab } from '../documents/tabs-store';
import { ProblemCount } from '../problems/ProblemCount';

const VIEW_LABELS = { table: 'Table', markdown: 'Formatted', svg: 'Image' };

interface TabItemProps {
  tab: Tab;
  label: string;
  active: boolean;
  onWidth(width: number): void;
}

function TabItem({ tab, label, active, onWidth }: TabItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.tab, active && styles.active]}
      onLayout={(event) => onWidth(event.nativeEvent.layout.width)}
    >
      {/* A tab list may hold only tabs, so each tab has its own, which leaves Close outside. */}
      <View role="tablist">
        <Touchable
          role="tab"
          aria-label={label}
          aria-selected={active}
          accessibilityHint={tab.unsaved ? 'Not saved yet' : undefined}
          style={styles.name}
          onPress={() => activateTab(tab.id)}
        >
          <View
            style={[styles.dot, tab.unsaved && styles.unsaved, tab.trouble && styles.troubled]}
          />
          <Text
            variant="mono"
            tone={active ? 'text' : 'detail'}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      </View>
      <IconButton
        label={`Close ${label}`}
        icon={X}
        iconSize={14}
        tone="detail"
        onPress={() => closeTab(tab.id)}
      />
      {active && <View style={styles.underline} />}
    </View>
  );
}

function ViewSwitch({ tab }: { tab: Tab }): ReactNode {
  const kind = viewKindOf(tab.path);
  if (!kind || kind === 'image' || tab.content !== 'text') return null;
  return (
    <Button
      label={tab.rendered ? 'Text' : VIEW_LABELS[kind]}
      icon={tab.rendered ? Code : Eye}
      variant="plain"
      onPress={() => setRendered(tab.id, !tab.rendered)}
    />
  );
}

/** A file's name, with its folder when another tab has the same name. */
function labelOf({ id, path }: Tab, tabs: Tab[]): string {
  const shared = tabs.some((other) => other.id !== id && baseName(other.path) === baseName(path));
  return path
    .split('/')
    .slice(shared ? -2 : -1)
    .join('/');
}

export function TabStrip(): ReactNode {
  const styles = useStyles();
  const projectId = useTabs((state) => state.projectId);
  const tabs = useTabs((state) => state.tabs);
  const active = useTabs(selectActiveTab);
  const scroller = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Partial<Record<string, number>>>({});
  const [room, setRoom] = useState(0);
  const activeStart = tabs
    .slice(0, active ? tabs.indexOf(active) : 0)
    .reduce((sum, tab) => sum + (widths[tab.id] ?? 0), 0);
  const activeMiddle = activeStart + (widths[active?.id ?? 0] ?? 0) / 2;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, activeMiddle - room / 2), animated: false });
  }, [activeMiddle, room]);

  return (
    <Bar style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
      >
        {tabs.map((tab) => (
          <TabItem
            key={tab.id}
            tab={tab}
            label={labelOf(tab, tabs)}
            active={tab === active}
            onWidth={(width) => setWidths((known) => ({ ...known, [tab.id]: width }))}
          />
        ))}
      </ScrollView>
      {active && <ProblemCount doc={active.id} />}
      {projectId !== null && active?.content === 'text' && active.rendered && (
        <IconButton
          label={`Share ${baseName(active.path)}`}
          icon={Share}
          onPress={() => shareFile(projectId, active.path)}
        />
      )}
      {active && <ViewSwitch tab={active} />}
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flexDirection: 'row', borderRightWidth: 1, borderRightColor: colors.divider },
  active: { backgroundColor: colors.page },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.sm },
  label: { maxWidth: 150 },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  unsaved: { backgroundColor: colors.accent },
  troubled: { backgroundColor: colors.error },
}));
