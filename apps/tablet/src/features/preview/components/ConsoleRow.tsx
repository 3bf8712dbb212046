import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, reportingErrors, Text, Touchable } from '../../../components';
import { size, space, themedStyles, useTheme } from '../../../theme';
import { openFile } from '../../editor';
import type { ConsoleLine } from '../console-lines';

const LOOKS = {
  log: { Icon: ChevronRight, tone: undefined },
  note: { Icon: Info, tone: 'warning' },
  stopped: { Icon: OctagonPause, tone: 'warning' },
  warning: { Icon: TriangleAlert, tone: 'warning' },
  error: { Icon: CircleX, tone: 'error' },
} as const;

interface ConsoleRowProps {
  projectId: string;
  line: ConsoleLine;
}

/** A line that names its source opens it on a tap. */
export function ConsoleRow({ projectId, line }: ConsoleRowProps): ReactNode {
  const { level, text, source, count } = line;
  const { Icon, tone } = LOOKS[level];
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const rowStyle = [styles.row, tone && { backgroundColor: tints[tone] }];
  const content = (
    <>
      <View style={styles.icon}>
        <Icon color={colors[tone ?? 'detail']} size={14} />
      </View>
      {count > 1 && <Chip label={`${count}×`} />}
      <View style={styles.words}>
        <Text
          variant={level === 'note' || level === 'stopped' ? 'detail' : 'mono'}
          style={styles.text}
        >
          {text}
        </Text>
        {source && (
          <Text variant="mono" tone="detail" numberOfLines={1} style={styles.source}>
            {source.path}:{source.line}
          </Text>
        )}
      </View>
    </>
  );
  if (!source) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      style={rowStyle}
      onPress={() => reportingErrors(() => openFile(projectId, source.path, { line: source.line }))}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    minHeight: size.target,
    padding: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  icon: { paddingTop: 3 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { flexShrink: 1, maxWidth: '100%', lineHeight: 20 },
  source: { flexShrink: 1, fontSize: 12, textDecorationLine: 'underline' },
}));
