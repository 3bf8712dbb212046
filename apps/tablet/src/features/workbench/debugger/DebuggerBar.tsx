import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, IconButton } from '../../../components';
import { space, themedStyles } from '../../../theme';
import { useBreakpoints } from '../../editor';
import type { Session } from '../session';
import { DEBUGGER_CONTROLS } from './controls';
import { syncBreakpoints } from './debugger-actions';

const STATES = {
  running: { label: 'Running', tone: 'success' },
  breakpoint: { label: 'Breakpoint', tone: 'warning' },
  step: { label: 'Paused', tone: 'warning' },
  pause: { label: 'Paused', tone: 'warning' },
  exception: { label: 'Exception', tone: 'error' },
} as const;

/** Below the console, where it stays put while the variables above change height. */
export function DebuggerBar({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const breakpoints = useBreakpoints();
  useEffect(() => syncBreakpoints(), [breakpoints]);
  const state = STATES[(session.paused && session.lastPause?.reason) || 'running'];
  return (
    <View role="toolbar" aria-label="Debugger" style={styles.bar}>
      {DEBUGGER_CONTROLS.map(({ id, title, icon, isEnabled, run }) => (
        <IconButton
          key={id}
          label={title}
          icon={icon}
          tone="accent"
          disabled={!isEnabled(session)}
          style={styles.button}
          onPress={run}
        />
      ))}
      <View style={styles.state}>
        <Chip dot {...state} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.toolbar,
  },
  button: { width: 50 },
  state: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));
