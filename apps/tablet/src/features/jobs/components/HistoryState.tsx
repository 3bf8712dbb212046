import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, EmptyState, ErrorState, Skeleton } from '../../../components';
import type { History } from '../use-history';

interface HistoryStateProps {
  history: History;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The loading, error or empty state of the job history. */
export function HistoryState({ history, ...empty }: HistoryStateProps): ReactNode {
  if (history.loaded) return <EmptyState icon={SquareTerminal} {...empty} />;
  if (history.error) {
    return (
      <ErrorState title="Jobs could not be read" error={history.error} onRetry={history.retry} />
    );
  }
  return (
    <View style={[column, styles.skeleton]}>
      <Skeleton rowHeight={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0 },
});
