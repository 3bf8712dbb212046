import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Chip } from '../../../components';
import type { Signal } from '../../../theme';
import type { JobStatus } from '../job';

export const STATUS_LOOKS: Record<JobStatus, { label: string; tone: Signal; icon: LucideIcon }> = {
  queued: { label: 'Queued', tone: 'info', icon: Hourglass },
  running: { label: 'Running', tone: 'success', icon: Play },
  succeeded: { label: 'Succeeded', tone: 'success', icon: CircleCheck },
  failed: { label: 'Failed', tone: 'error', icon: CircleX },
  stopped: { label: 'Stopped', tone: 'warning', icon: CircleStop },
};

export function StatusChip({ status, ...props }: { status: JobStatus } & ViewProps): ReactNode {
  const { label, tone } = STATUS_LOOKS[status];
  return <Chip label={label} tone={tone} dot={status === 'running'} {...props} />;
}
