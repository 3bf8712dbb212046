import { createCloudProviders } from '@coilpad/ai-providers';
import { createGitHubHost } from '@coilpad/github';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { readContent, writeContents } from '../../test/fakes/folder-contents';
import { installTestServices } from '../../test/fakes/services';
// Data as released versions store it. Do not edit it to make a test pass: see docs/stored-data.md.
import sample from '../../test/stored-data/version-1.json';
import { loadDraft } from './src/features/ai/conversation/drafts';
import { logRequest } from './src/features/ai/conversation/request-log';
import { loadProviderSettings, useProviderStore } from './src/features/ai/providers/provider-store';
import { listDeployments } from './src/features/deploy/deployments';
import { readSyncState } from './src/features/deploy/sync/baselines';
import { getBreakpoints } from './src/features/editor';
import { recoverDrafts } from './src/features/editor/documents/drafts';
import { useTabs } from './src/features/editor/documents/tabs-store';
import { switchWorkspace } from './src/features/editor/workspace';
import { listVersions } from './src/features/files/keeping/history';
import { listDeleted } from './src/features/files/keeping/recently-deleted';
import { restoreDeleted, restoreVersion } from './src/features/files/keeping/restoring';
import { placeInputs } from './src/features/jobs/inputs';
import { readOutputText } from './src/features/jobs/job-output';
import { getJob, loadHistory, readCutOffJobs } from './src/features/jobs/job-store';
import { readRunSettings } from './src/features/jobs/run-settings';
import { openSiteStorage } from './src/features/preview/site-storage';
import { getOpenProjectId, getProject, startProjects } from './src/features/projects';
import { startSettings, useSettings } from './src/features/settings';
import { loadUsage, useUsage } from './src/features/unlock/usage-store';
import { listPackages } from './src/features/workbench/packages/package-folder';
import { useTestRun } from './src/features/workbench/tests/test-runs';
import { usePicture } from './src/features/workbench/turtle/drawing-store';
import { clearSecretsOfEarlierInstall } from './src/launch/first-launch';
// Loads every feature, and so runs every `defineRecords` call.
import './src/launch/launch';
import { defineRecords, getServices, projectFolder, queryClient } from './src/services';

jest.mock('./src/services/records', () => {
  const actual = jest.requireActual('./src/services/records');
  return { ...actual, defineRecords: jest.fn(actual.defineRecords) };
});

const PROJECT_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const JOB_ID = '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed';

/** One day after the sample's timestamps, so that its deleted item has not expired. */
const NOW = Date.UTC(2027, 0, 2);

const serialize = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
const readProjectFile = (path: string) => readContent(`${projectFolder(PROJECT_ID)}/${path}`);

function getSampleRecord(kind: string) {
  const [, record] = Object.entries(sample.records).find(([key]) => key.startsWith(`${kind}/`))!;
  return record.data;
}

async function loadSampleJob() {
  await loadHistory();
  return getJob(JOB_ID)!;
}

/** Resolves to the first non-null result of `useValue`. */
async function waitForHookValue(useValue: () => unknown) {
  const { result, unmount } = renderHook(useValue, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(result.current).not.toBeNull(), { timeout: 30_000 });
  unmount();
  queryClient.clear();
  return result.current;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  const { files, records, secrets } = installTestServices();
  for (const [key, value] of Object.entries(sample.records)) {
    await records.set(key, serialize(value));
  }
  for (const [name, value] of Object.entries(sample.secrets)) {
    await secrets.set(name, serialize(value));
  }
  for (const [path, value] of Object.entries(sample.files)) {
    const content = Buffer.from(serialize(value)).toString('latin1');
    await writeContents(files.documentsFolder, { [path]: content });
  }
});

afterEach(async () => {
  jest.useRealTimers();
  expect(await getServices().records.entries('unreadable/')).toEqual([]);
});

test('the sample has a record of every kind that the app defines', () => {
  const definedKinds = jest.mocked(defineRecords).mock.calls.map(([format]) => format.kind);
  const sampleKinds = Object.keys(sample.records).map((key) => key.split('/')[0]);
  expect(new Set(sampleKinds)).toEqual(new Set(['install', ...definedKinds]));
});

describe('version 1 records', () => {
  test('the install marker keeps the keychain', async () => {
    await clearSecretsOfEarlierInstall();
    expect(await getServices().secrets.get('github')).not.toBeNull();
  });

  test('settings load', async () => {
    await startSettings();
    expect(useSettings.getState()).toMatchObject(getSampleRecord('settings'));
  });

  test('usage loads', async () => {
    await loadUsage();
    expect(useUsage.getState()).toMatchObject(getSampleRecord('usage'));
  });

  test('a project loads', async () => {
    await startProjects();
    expect(getProject(PROJECT_ID)).toMatchObject(getSampleRecord('project'));
  });

  test('the coding session resumes', async () => {
    await startProjects();
    expect(getOpenProjectId()).toBe(PROJECT_ID);
  });

  test('a workspace restores its tabs and breakpoints', async () => {
    // A pending draft would open a second tab.
    await recoverDrafts(PROJECT_ID);
    await switchWorkspace(PROJECT_ID);
    expect(useTabs.getState().tabs).toMatchObject([{ path: 'main.py', encoding: 'windows-1252' }]);
    expect(getBreakpoints()).toEqual([{ path: 'main.py', line: 1, condition: 'x > 1' }]);
    await switchWorkspace(null);
  });

  test('a finished job loads', async () => {
    expect(await loadSampleJob()).toMatchObject(getSampleRecord('job'));
  });

  test('an unfinished job loads', async () => {
    expect(await readCutOffJobs()).toMatchObject([getSampleRecord('unfinished-job')]);
  });

  test('run settings load', async () => {
    const settings = await readRunSettings(PROJECT_ID, 'main.py');
    expect(settings).toMatchObject(getSampleRecord('run-settings'));
  });

  test('an AI provider configuration loads', async () => {
    await loadProviderSettings();
    const { configs } = useProviderStore.getState();
    expect(configs.openai).toMatchObject(getSampleRecord('ai-provider'));
  });

  test('AI preferences load', async () => {
    await loadProviderSettings();
    const { preferences } = useProviderStore.getState();
    expect(preferences).toMatchObject(getSampleRecord('ai-preferences'));
  });

  test('an unsent prompt loads', async () => {
    expect(await loadDraft(PROJECT_ID)).toBe('Reverse a string');
  });

  test('the AI request log keeps its entries when one is added', async () => {
    const entry = {
      id: 'new',
      provider: 'openai',
      promptChars: 1,
      createdAt: 1,
      ok: true,
    } as const;
    await logRequest(entry);
    const log = JSON.parse((await getServices().records.get('ai-requests/recent'))!);
    expect(log.data).toMatchObject([...sample.records['ai-requests/recent'].data, entry]);
  });

  test('a deployment loads', async () => {
    expect(await listDeployments(PROJECT_ID)).toMatchObject([getSampleRecord('deployment')]);
  });
});

describe('version 1 files', () => {
  test('a label names a project that has no record', async () => {
    await getServices().records.remove([`project/${PROJECT_ID}`]);
    await startProjects();
    expect(getProject(PROJECT_ID)?.name).toBe('Café');
  });

  test('a history version can be restored', async () => {
    const [version] = await listVersions(PROJECT_ID, 'main.py');
    await restoreVersion(PROJECT_ID, version!);
    expect(await readProjectFile('main.py')).toBe('print(1)\n');
  });

  test('a deleted item can be restored', async () => {
    const [item] = await listDeleted(PROJECT_ID);
    await restoreDeleted(PROJECT_ID, item!);
    expect(await readProjectFile('lib/old.py')).toBe('old\n');
  });

  test('a draft is recovered', async () => {
    await recoverDrafts(PROJECT_ID);
    expect(await readProjectFile('recovered-main.py')).toBe('print(3)\n');
  });

  test('an installed package is listed', async () => {
    expect(await listPackages(PROJECT_ID)).toMatchObject([{ name: 'greeting', version: '1.0' }]);
  });

  test('job output loads', async () => {
    expect(await readOutputText(await loadSampleJob())).toBe('ok\nValueError\n');
  });

  test('job inputs are copied into the project', async () => {
    await placeInputs(await loadSampleJob(), jest.fn());
    expect(await readProjectFile('inputs/sales.csv')).toBe('a,b\n');
  });

  test('a turtle drawing loads', async () => {
    const job = await loadSampleJob();
    const useDrawing = () => usePicture(job).shown;
    expect(await waitForHookValue(useDrawing)).toMatchObject({
      background: '#ffff00',
      markCount: 1,
    });
  });

  test('test results load', async () => {
    const job = await loadSampleJob();
    const useResults = () => useTestRun(job).shown;
    expect(await waitForHookValue(useResults)).toMatchObject({
      results: [{ name: 'test_vat', outcome: 'failed' }],
    });
  });

  test('the localStorage of a previewed site loads', async () => {
    const { items } = await openSiteStorage(PROJECT_ID);
    expect([...items]).toEqual([['loads', '3']]);
  });

  test('push baselines load', async () => {
    const { baselines } = await readSyncState(PROJECT_ID);
    expect(baselines).toMatchObject([{ repo: 'example/cafe', files: [{ path: 'main.py' }] }]);
  });
});

describe('version 1 secrets', () => {
  test('an AI key is found under the name that its provider uses', async () => {
    const { secrets } = getServices();
    const { openai } = createCloudProviders(secrets);
    expect(await secrets.get(openai.keyName)).toBe(sample.secrets['ai-key-openai']);
  });

  test('the GitHub account loads', async () => {
    const { files, secrets } = getServices();
    const transfer = { upload: jest.fn(), download: jest.fn(), sha1: jest.fn() };
    const host = createGitHubHost({ clientId: 'sample', files, secrets, transfer });
    expect(await host.getAccount()).toMatchObject({ login: 'example', isRevoked: false });
  });
});
