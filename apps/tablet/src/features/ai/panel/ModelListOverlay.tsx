import type { CloudProviderId } from '@coilpad/contracts';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../../hooks';
import { radius, size, space, themedStyles } from '../../../theme';
import { ModelChooser } from '../providers/ModelChooser';

interface ModelListOverlayProps {
  provider: CloudProviderId;
  onClose(): void;
}

/** The model list, floating over the replies just above the composer. */
export function ModelListOverlay({ provider, onClose }: ModelListOverlayProps): ReactNode {
  const styles = useStyles();
  useBackButton(true, onClose);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Pressable
        role="button"
        aria-label="Close model list"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <View style={styles.card}>
        <ModelChooser provider={provider} onChosen={onClose} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.group,
    backgroundColor: colors.toolbar,
  },
}));
