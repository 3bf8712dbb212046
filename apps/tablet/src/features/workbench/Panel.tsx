import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Bar, Hideable, Text, Touchable } from '../../components';
import { space, themedStyles, useTheme } from '../../theme';

interface PanelProps {
  title: string;
  /** A few words after the title. */
  note?: string;
  startsClosed?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A part of a job that folds away. Once opened, its content stays mounted. */
export function Panel({ title, note, startsClosed, actions, children }: PanelProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [chosen, setChosen] = useState<boolean>();
  const open = chosen ?? !startsClosed;
  const Chevron = open ? ChevronDown : ChevronRight;
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      <Bar style={styles.header}>
        <Touchable
          aria-label={title}
          aria-expanded={open}
          accessibilityHint={note}
          style={styles.toggle}
          onPress={() => setChosen(!open)}
        >
          <Chevron color={colors.detail} size={16} />
          <Text variant="label" tone="supporting">
            {title}
          </Text>
          <Text variant="detail" tone="detail" numberOfLines={1} style={styles.note}>
            {note}
          </Text>
        </Touchable>
        {actions}
      </Bar>
      {(open || chosen !== undefined) && (
        <Hideable visible={open} style={styles.content}>
          {children}
        </Hideable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.divider },
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.toolbar },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  note: { flex: 1 },
  content: { flex: 0, flexShrink: 0, flexBasis: 'auto', backgroundColor: colors.card },
}));
