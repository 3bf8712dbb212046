import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { SlideInLeft } from 'react-native-reanimated';
import { themedStyles } from '../../../theme';
import { FileTree } from './FileTree';
import { closeDrawer } from './tree-actions';

const OPENING = SlideInLeft.duration(250);

/** The tree over the code, where the window has no column for it. */
export function TreeDrawer({ projectId }: { projectId: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.scrim]}
      accessibilityViewIsModal
      onAccessibilityEscape={closeDrawer}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={closeDrawer}
      />
      <Animated.View entering={OPENING} style={styles.drawer}>
        <FileTree projectId={projectId} />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { overflow: 'hidden', backgroundColor: colors.scrim },
  drawer: {
    flex: 1,
    width: '82%',
    maxWidth: 340,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
