import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ControlRow, IconButton } from '../../../components';
import { countOf, formatAgo, formatSize } from '../../../services';
import { radius, space, themedStyles } from '../../../theme';
import { daysLeft, type DeletedItem } from './recently-deleted';

interface DeletedCardProps {
  item: DeletedItem;
  now: number;
  disabled: boolean;
  onRestore(): unknown;
  onDestroy(): unknown;
}

export function DeletedCard({
  item,
  now,
  disabled,
  onRestore,
  onDestroy,
}: DeletedCardProps): ReactNode {
  const styles = useStyles();
  const facts = [
    ...(item.kind === 'folder' ? [countOf(item.fileCount, 'file')] : []),
    formatSize(item.size),
    `deleted ${formatAgo(item.deletedAt, now)}`,
    `${countOf(daysLeft(item, now), 'day')} left`,
  ];
  return (
    <View role="group" aria-label={item.path} style={styles.card}>
      <ControlRow
        mono
        icon={item.kind === 'folder' ? Folder : File}
        label={item.path}
        detail={facts.join(' · ')}
        minLabelWidth={240}
        style={styles.row}
      >
        <Button label="Restore" variant="secondary" disabled={disabled} onPress={onRestore} />
        <IconButton
          label="Delete permanently"
          icon={Trash}
          iconSize={18}
          tone="error"
          disabled={disabled}
          onPress={onDestroy}
        />
      </ControlRow>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: { paddingVertical: space.xs },
}));
