import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Globe from 'lucide-react-native/icons/globe';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Bar, IconButton, Text } from '../../../components';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import type { PreviewConnection } from '../connection';
import { LoadingLine } from './LoadingLine';

interface AddressBarProps {
  connection: PreviewConnection;
  onClose(): void;
}

export function AddressBar({ connection, onClose }: AddressBarProps): ReactNode {
  const { store, back, refresh } = connection;
  const styles = useStyles();
  const { colors } = useTheme();
  const address = useStore(store, (state) => state.address);
  const canGoBack = useStore(store, (state) => state.canGoBack);
  const loading = useStore(store, (state) => state.loading);
  return (
    <Bar style={styles.bar}>
      <IconButton
        label="Back"
        icon={ArrowLeft}
        iconSize={18}
        disabled={!canGoBack}
        onPress={back}
      />
      <View style={styles.pill}>
        <View>
          <Globe color={colors.detail} size={13} />
        </View>
        <Text
          testID="preview-address"
          variant="mono"
          tone="supporting"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.address}
        >
          {address}
        </Text>
      </View>
      <IconButton label="Refresh" icon={RotateCw} iconSize={18} onPress={refresh} />
      <IconButton label="Close preview" icon={X} iconSize={18} onPress={onClose} />
      {loading && <LoadingLine />}
    </Bar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    marginHorizontal: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.code,
  },
  address: { flex: 1 },
}));
