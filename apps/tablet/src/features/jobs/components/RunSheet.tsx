import FileCode from 'lucide-react-native/icons/file-code';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ChoiceChips,
  Group,
  Notice,
  Row,
  SheetBody,
  showSheet,
  TextField,
} from '../../../components';
import { describeError } from '../../../services';
import { isPythonPath, pickProjectFiles } from '../../files';
import { CountedButton } from '../../unlock';
import { parseArguments, straightenPunctuation } from '../arguments';
import { useJobExtensions } from '../extensions';
import { useJobStore } from '../job-store';
import { keepDraft, readRunSettings, type RunSettings } from '../run-settings';
import { startWithSettings } from '../start-job';
import { AttachmentList } from './AttachmentList';
import { RestartNotice } from './JobNotices';

interface RunSheetProps {
  projectId: string;
  initial: RunSettings;
  close(): void;
}

function RunSheet({ projectId, initial, close }: RunSheetProps): ReactNode {
  const extensions = useJobExtensions();
  const needsRestart = useJobStore((state) => state.needsRestart);
  const [settings, setSettings] = useState(initial);
  const [modeLabel, setModeLabel] = useState<string | null>(null);
  const [argumentProblem, setArgumentProblem] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [starting, setStarting] = useState(false);
  const modes = Object.values(extensions).flatMap((extension) => extension.runModes ?? []);
  const modeHint = modes
    .filter(({ label }) => label !== modeLabel)
    .map((mode) => mode.getHint?.())
    .find(Boolean);
  const straightened = straightenPunctuation(settings.argumentText);

  const change = (patch: Partial<RunSettings>): void => {
    const next = { ...settings, ...patch };
    setSettings(next);
    keepDraft(projectId, next);
    setArgumentProblem(null);
    setFailure(null);
  };

  const chooseScript = async (): Promise<void> => {
    const options = { title: 'Entry script', multiple: false, accept: isPythonPath };
    const [entry] = await pickProjectFiles(projectId, options);
    if (entry) change(await readRunSettings(projectId, entry));
  };

  const start = async (): Promise<void> => {
    const parsed = parseArguments(settings.argumentText);
    if ('problem' in parsed) return setArgumentProblem(parsed.problem);
    if (starting) return;
    setStarting(true);
    const mode = modes.find(({ label }) => label === modeLabel);
    const job = await startWithSettings(projectId, settings, mode).catch((error: unknown) =>
      setFailure(describeError(error)),
    );
    if (job) close();
    else setStarting(false);
  };

  return (
    <SheetBody
      title="Run"
      icon={Play}
      footer={
        <>
          <RestartNotice />
          {!!failure && !needsRestart && <Notice tone="error" message={failure} />}
          <CountedButton
            counter="jobs"
            label="Start"
            busy={starting}
            disabled={needsRestart}
            onPress={start}
          />
          <Button label="Cancel" variant="plain" onPress={close} />
        </>
      }
    >
      <Group title="Entry script">
        <Row mono chevron icon={FileCode} label={settings.entry} onPress={chooseScript} />
      </Group>
      <TextField
        label="Arguments"
        code
        placeholder="Optional"
        hint={'Quote as in a shell: --title "Q1 sales"'}
        error={argumentProblem}
        returnKeyType="go"
        value={settings.argumentText}
        onChangeText={(argumentText) => change({ argumentText })}
        onSubmitEditing={start}
      />
      {straightened !== settings.argumentText && (
        <Notice tone="warning" message="Curly quotes and long dashes reach the script as they are.">
          <Button
            label="Straighten"
            variant="plain"
            onPress={() => change({ argumentText: straightened })}
          />
        </Notice>
      )}
      <AttachmentList
        projectId={projectId}
        inputs={settings.inputs}
        onChange={(inputs) => change({ inputs })}
      />
      {!!modeHint && <Notice message={modeHint} />}
      {modes.length > 0 && (
        <ChoiceChips<string | null>
          label="Mode"
          options={[
            { value: null, label: 'Normal' },
            ...modes.map(({ label }) => ({ value: label, label })),
          ]}
          value={modeLabel}
          onChange={setModeLabel}
        />
      )}
    </SheetBody>
  );
}

export async function showRunSheet(projectId: string, entry: string): Promise<void> {
  const initial = await readRunSettings(projectId, entry);
  await showSheet((close) => <RunSheet projectId={projectId} initial={initial} close={close} />, {
    label: 'Run a script',
  });
}
