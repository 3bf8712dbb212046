import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A labelled card of rows, with a hairline between each two. */
export function Group({ title, footer, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {!!title && (
        <Text role="heading" variant="label" tone="detail">
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </View>
      {!!footer && (
        <Text variant="detail" tone="detail">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: space.sm },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
