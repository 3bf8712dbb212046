import type { TestResult } from '@coilpad/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button, Notice, ProgressBar, Row } from '../../../components';
import { describeError } from '../../../services';
import { useTheme } from '../../../theme';
import { baseName } from '../../files';
import { isFinished, openJobFile, type JobPartProps } from '../../jobs';
import { openArticle } from '../../library';
import { Panel } from '../Panel';
import { useTestRun } from './test-runs';

/** Rows shown at a time. They are not virtualised. */
const PAGE = 50;

const NO_TESTS = 'This project has no tests yet. They are methods of a unittest.TestCase class.';

const LOOKS = {
  failed: { icon: CircleX, tone: 'error' },
  error: { icon: TriangleAlert, tone: 'error' },
  passed: { icon: CircleCheck, tone: 'success' },
  skipped: { icon: CircleMinus, tone: 'detail' },
} as const;

function TestRow({ job, result }: JobPartProps & { result: TestResult }): ReactNode {
  const { colors } = useTheme();
  const { name, outcome, message, place } = result;
  const { icon: Icon, tone } = LOOKS[outcome];
  const where = place && `${baseName(place.path)}:${place.line}`;
  return (
    <Row
      mono
      label={name}
      aria-label={`${name}, ${outcome}`}
      detail={[where, message].filter(Boolean).join(' · ')}
      leading={<Icon color={colors[tone]} size={18} />}
      chevron={!!place}
      onPress={place ? () => openJobFile(job, place.path, place.line) : undefined}
    />
  );
}

export function TestsSection({ job }: JobPartProps): ReactNode {
  const { shown: run, error } = useTestRun(job);
  const [count, setCount] = useState(PAGE);
  if (error) {
    const message = `The test results could not be read. ${describeError(error)}`;
    return <Notice strip tone="error" message={message} />;
  }
  if (!run) return null;
  const total = Math.max(run.found, run.results.length);
  if (total === 0) {
    return (
      <Notice strip message={NO_TESTS}>
        <Button
          label="How to write tests"
          variant="plain"
          onPress={() => openArticle('coilpad/running-tests')}
        />
      </Notice>
    );
  }

  const having = (...outcomes: TestResult['outcome'][]): TestResult[] =>
    run.results.filter(({ outcome }) => outcomes.includes(outcome));
  const groups = {
    failed: having('failed', 'error'),
    passed: having('passed'),
    skipped: having('skipped'),
  };
  const summary = Object.entries(groups)
    .filter(([, results]) => results.length > 0)
    .map(([word, results]) => `${results.length} ${word}`);
  return (
    <Panel title="Test results" note={summary.join(', ')}>
      {!isFinished(job) && <ProgressBar label="Tests run" value={run.results.length / total} />}
      {Object.values(groups)
        .flat()
        .slice(0, count)
        .map((result, index) => (
          <TestRow key={index} job={job} result={result} />
        ))}
      {run.results.length > count && (
        <Button label="Show more" variant="plain" onPress={() => setCount(count + PAGE)} />
      )}
    </Panel>
  );
}
