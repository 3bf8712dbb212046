import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '../../../components';
import { showTab } from '../../../navigation/navigate';
import { space } from '../../../theme';
import type { Turn } from '../conversation/rules';
import { WaitingDots } from './WaitingDots';

const CUT_SHORT = 'This reply was cut short, so it cannot replace a file.';
const CAUSES: Partial<Record<Turn['status'], string>> = {
  stopped: 'Stopped.',
  'cut-short': 'The model ran out of room.',
};

interface TurnEndingProps {
  turn: Turn;
  onRetry?(turn: Turn): void;
}

export function TurnEnding({ turn, onRetry }: TurnEndingProps): ReactNode {
  const { status, failure, blocks } = turn;
  const cause = CAUSES[status];
  const hasText = blocks.length > 0;
  const retry = onRetry && <Button label="Retry" variant="plain" onPress={() => onRetry(turn)} />;
  return (
    <View style={styles.ending}>
      {status === 'streaming' && <WaitingDots />}
      {!!cause && (
        <Notice tone="warning" message={hasText ? `${cause} ${CUT_SHORT}` : cause}>
          {retry}
        </Notice>
      )}
      {failure && hasText && <Notice tone="warning" message={CUT_SHORT} />}
      {failure && (
        <Notice tone="error" message={failure.message}>
          {failure.inSettings && (
            <Button label="Open Settings" variant="plain" onPress={() => showTab('Settings')} />
          )}
          {retry}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { gap: space.sm, paddingVertical: space.sm },
});
