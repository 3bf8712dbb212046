import Monitor from 'lucide-react-native/icons/monitor';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components';
import { themedStyles } from '../../../theme';

/** CSS pixels. */
const CHOICES = [
  { label: 'Fit the panel', icon: MoveHorizontal, width: null },
  { label: 'Phone width', icon: Smartphone, width: 390 },
  { label: 'Tablet width', icon: Tablet, width: 820 },
  { label: 'Desktop width', icon: Monitor, width: 1280 },
];

interface WidthPickerProps {
  width: number | null;
  onChange(width: number | null): void;
}

export function WidthPicker({ width, onChange }: WidthPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Page width" style={styles.group}>
      {CHOICES.map((choice) => (
        <IconButton
          key={choice.label}
          role="radio"
          aria-checked={choice.width === width}
          label={choice.label}
          icon={choice.icon}
          iconSize={18}
          tone={choice.width === width ? 'accent' : 'detail'}
          style={choice.width === width && styles.chosen}
          onPress={() => onChange(choice.width)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  group: { flexDirection: 'row' },
  chosen: { backgroundColor: tints.accent },
}));
