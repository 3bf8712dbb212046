import type { ReactNode } from 'react';
import type { JobPartProps } from '../jobs';
import { DebuggerSection } from './debugger/DebuggerSection';
import { FailureSection } from './debugger/FailureSection';
import { ImagesSection } from './images/ImagesSection';
import { TestsSection } from './tests/TestsSection';
import { TurtleSection } from './turtle/TurtleSection';

export function Sections({ job }: JobPartProps): ReactNode {
  return (
    <>
      <DebuggerSection job={job} />
      {job.options.mode === 'tests' && <TestsSection job={job} />}
      <TurtleSection job={job} />
      <FailureSection job={job} />
      <ImagesSection job={job} />
    </>
  );
}
