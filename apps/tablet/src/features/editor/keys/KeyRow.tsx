import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { reportingErrors } from '../../../components';
import { size, space, themedStyles } from '../../../theme';
import { haptic } from '../../settings';
import { CursorPad, type Direction } from './CursorPad';
import { Key } from './Key';
import type { RowKey } from './row-keys';

interface KeyRowProps {
  keys: RowKey[];
  /** Adds a pad at the start, which calls this once for each step of a drag. */
  onDrag?(direction: Direction): void;
}

const DISMISS: RowKey = { label: 'Hide related keys', icon: X, onPress: () => undefined };

/** Keys that the system's keyboard buries or lacks. A tap leaves the keyboard where it is. */
export function KeyRow({ keys, onDrag }: KeyRowProps): ReactNode {
  const styles = useStyles();
  const bar = useRef<View>(null);
  const [offer, setOffer] = useState<{ keys: RowKey[]; left: number } | null>(null);

  const press = (key: RowKey): void => {
    setOffer(null);
    haptic('selection');
    reportingErrors(key.onPress);
  };
  const offerRelated = ({ related = [] }: RowKey, pageX: number): void => {
    haptic('selection');
    bar.current?.measureInWindow((barX) =>
      setOffer({ keys: related, left: Math.max(0, pageX - barX - size.target / 2) || 0 }),
    );
  };

  return (
    <View
      ref={bar}
      role="toolbar"
      aria-label="Key row"
      style={styles.bar}
      // Where a press would take the focus, and the keyboard with it, this leaves both alone.
      onPointerDown={(event) => event.preventDefault()}
    >
      {offer && (
        <View style={[styles.row, styles.related]}>
          <View style={[styles.indent, { width: offer.left }]} />
          {[...offer.keys, DISMISS].map((key) => (
            <Key key={key.label} rowKey={key} onPress={() => press(key)} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.keys}
        >
          {keys.map((key) => (
            <Key
              key={key.label}
              rowKey={key}
              onPress={() => press(key)}
              onLongPress={(pageX) => offerRelated(key, pageX)}
            />
          ))}
        </ScrollView>
        {onDrag && <CursorPad onStep={onDrag} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', height: 52 },
  related: { gap: space.xs, paddingRight: space.xs, backgroundColor: colors.code },
  indent: { flexShrink: 1 },
  keys: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
}));
