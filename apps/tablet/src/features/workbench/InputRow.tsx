import type { ReactNode } from 'react';
import type { JobPartProps } from '../jobs';
import { DebuggerBar } from './debugger/DebuggerBar';
import { StatementField } from './prompt/StatementField';
import { useSession } from './session-store';

export function InputRow({ job }: JobPartProps): ReactNode {
  const session = useSession(job.id);
  if (!session || !(session.isPrompt || session.debugging)) return null;
  return (
    <StatementField session={session} projectId={job.projectId}>
      {session.debugging && <DebuggerBar session={session} />}
    </StatementField>
  );
}
