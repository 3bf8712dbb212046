import type { Resumption } from '@coilpad/contracts';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import ArrowUpFromDot from 'lucide-react-native/icons/arrow-up-from-dot';
import Pause from 'lucide-react-native/icons/pause';
import RedoDot from 'lucide-react-native/icons/redo-dot';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { Session } from '../session';
import { canPause, canResume, pause, resume } from './debugger-actions';

interface Control {
  id: string;
  title: string;
  icon: LucideIcon;
  shortcut: string;
  isEnabled(session: Session | null): boolean;
  run(): void;
}

function resuming(how: Resumption, title: string, icon: LucideIcon, shortcut: string): Control {
  return {
    id: `debug-${how}`,
    title,
    icon,
    shortcut,
    isEnabled: canResume,
    run: () => resume(how),
  };
}

/** The debugger's buttons, which are also commands of the Editor. */
export const DEBUGGER_CONTROLS: Control[] = [
  resuming('continue', 'Continue', StepForward, 'F5'),
  {
    id: 'debug-pause',
    title: 'Pause',
    icon: Pause,
    shortcut: 'F6',
    isEnabled: canPause,
    run: pause,
  },
  resuming('over', 'Step over', RedoDot, 'F10'),
  resuming('into', 'Step into', ArrowDownToDot, 'F11'),
  resuming('out', 'Step out', ArrowUpFromDot, 'Shift-F11'),
];
