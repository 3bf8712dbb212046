// Everything that can be checked without a tablet or a platform SDK. Name steps to run only those.
import { availableParallelism } from 'node:os';
import { checkBundle } from './check/bundles.mts';
import { checkAutolinking, checkCodegen } from './check/native-modules.mts';
import { checkProjects } from './check/native-projects.mts';
import { run } from './check/run.mts';

const TYPESCRIPT_PROJECTS = ['apps/tablet', 'packages/editor-page', 'packages/preview-page', '.'];

const steps: Record<string, () => Promise<unknown>> = {
  async bundles() {
    await checkBundle('ios');
    await checkBundle('android');
  },
  lint: () => run('eslint', ['--max-warnings=0', '.']),
  async types() {
    for (const project of TYPESCRIPT_PROJECTS) await run('tsc', ['-p', project]);
  },
  format: () => run('prettier', ['--check', '--log-level=warn', '.']),
  unused: () => run('knip', []),
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  projects: checkProjects,
};

const waiting = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(steps);

async function work(): Promise<void> {
  for (let name = waiting.shift(); name; name = waiting.shift()) {
    try {
      const step = steps[name];
      if (!step) throw new Error(`The steps are ${Object.keys(steps).join(', ')}.`);
      await step();
      console.log(`ok      ${name}`);
    } catch (error) {
      console.error(`FAILED  ${name}\n${(error as Error).message}\n`);
      process.exitCode = 1;
    }
  }
}

await Promise.all(Array.from({ length: Math.min(3, availableParallelism()) }, work));
