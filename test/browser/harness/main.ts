import { renderApp } from '../../../dev/render-app';
import { createStandIns } from '../../../dev/stand-ins';
import { OPTIONS_KEY, type LaunchOptions, type Override } from './options';
import { seed } from './seed';

// The test hands in the options. They last across reloads, without the part that seeds.
const given = await (
  window as { launchOptions?(): Promise<LaunchOptions | null> }
).launchOptions?.();
const options: LaunchOptions = given ?? JSON.parse(sessionStorage.getItem(OPTIONS_KEY) ?? '{}');
const { projects, unlocked, used, ...lasting } = options;
sessionStorage.setItem(OPTIONS_KEY, JSON.stringify(lasting));

let services = await createStandIns();
await seed(services, options);

// Python takes seconds of CPU to start, which only the tests that run it should pay.
if (!options.warmPython) services.python.warmUp = () => undefined;

const overrides = import.meta.glob<Override>('./overrides/*.ts', {
  eager: true,
  import: 'default',
});
for (const override of Object.values(overrides))
  services = { ...services, ...(await override(services, options)) };

window.coilpad = {
  services,
  async projectFolder(name) {
    const records = (await services.records.entries('project/')).map(
      ([, text]) => JSON.parse(text).data,
    );
    const project = records.find((record) => record.name === name);
    if (!project) throw new Error(`There is no project named ${name}.`);
    return `${services.files.documentsFolder}/${project.rootPath}`;
  },
};

renderApp(services);
