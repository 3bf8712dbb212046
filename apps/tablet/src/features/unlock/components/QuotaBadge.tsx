import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { useUsage } from '../usage-store';
import { Counters } from './Counters';
import { showPaywall } from './Paywall';

/** The free uses that are left, with a way to the Paywall. Buyers do not see it. */
export function QuotaBadge(): ReactNode {
  const styles = useStyles();
  const unlocked = useUsage((usage) => usage.unlocked);
  if (unlocked) return null;
  return (
    <View role="group" aria-label="Free uses left" style={styles.badge}>
      <View style={styles.top}>
        <Text variant="label" tone="detail">
          Free uses left
        </Text>
        <Button label="Unlock" variant="plain" onPress={() => showPaywall()} />
      </View>
      <Counters line />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    marginBottom: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.group,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
