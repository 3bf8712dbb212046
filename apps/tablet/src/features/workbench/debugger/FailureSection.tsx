import type { ReactNode } from 'react';
import type { JobPartProps } from '../../jobs';
import { Panel } from '../Panel';
import { pathKey } from '../session';
import { useFailure } from './failures';
import { VariableList } from './VariableList';

/** With more variables than this, the panel starts closed, to leave room for the traceback. */
const MAX_OPEN_VARIABLES = 8;

export function FailureSection({ job }: JobPartProps): ReactNode {
  const failure = useFailure(job.id);
  const count = failure?.listings[0]?.total;
  if (!failure || !count) return null;
  const listings = Object.fromEntries(failure.listings.map((each) => [pathKey(each.path), each]));
  return (
    <Panel
      title="Variables"
      note={`when it failed at ${failure.frame.path}:${failure.frame.line}`}
      startsClosed={failure.hasReadSecret || count > MAX_OPEN_VARIABLES}
    >
      <VariableList source={{ listings }} path={[0, 'locals']} />
    </Panel>
  );
}
