import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '../../../components';
import { getServices } from '../../../services';
import { space } from '../../../theme';
import { buy, restore, usePurchase } from '../purchase';

/** The store's price, Buy and Restore, and what became of the last try. */
export function PurchaseButtons(): ReactNode {
  const { busy, pending, problem } = usePurchase();
  const price = useQuery({
    queryKey: ['price'],
    queryFn: () => getServices().billing.getPrice(),
    refetchOnReconnect: true,
  });
  const noPrice = price.isError
    ? 'The store cannot be reached for the price.'
    : 'Asking the store for the price…';
  return (
    <View style={styles.stack}>
      <View style={styles.price}>
        {!!price.data && <Text variant="section">{price.data}</Text>}
        <Text variant="detail" tone="detail">
          {price.data ? 'once, with no subscription' : noPrice}
        </Text>
      </View>
      {pending && <Notice message="Waiting for approval" />}
      {!!problem && <Notice tone="error" message={problem} />}
      <View style={styles.buttons}>
        <Button
          label="Buy"
          busy={busy === 'buy'}
          disabled={busy !== null}
          style={styles.buy}
          onPress={buy}
        />
        <Button
          label="Restore"
          variant="secondary"
          busy={busy === 'restore'}
          disabled={busy !== null}
          style={styles.restore}
          onPress={restore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: space.sm,
    minHeight: 26,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  buy: { flexGrow: 3 },
  restore: { flexGrow: 1 },
});
