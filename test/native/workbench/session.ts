import type {
  JobOptions,
  Resumption,
  VariablePath,
  WorkbenchCommand,
  WorkbenchMessage,
} from '@coilpad/contracts';
import type { TestPython } from '../support';
import type { Files } from '../support/driver';

type Message<Type> = Extract<WorkbenchMessage, { type: Type }>;

export function messagesOf<Type extends WorkbenchMessage['type']>(
  job: { messages: WorkbenchMessage[] },
  type: Type,
) {
  return job.messages.filter((message): message is Message<Type> => message.type === type);
}

/** Starts a job, and talks to it as the app does. */
export async function openSession(
  python: TestPython,
  files: Files | string,
  options: JobOptions = {},
  entry = 'main.py',
) {
  const job = await python.start(files, { entry, options });
  const send = (command: WorkbenchCommand) => python.runtime.sendCommand(job.id, command);
  let read = 0;

  async function next<Type extends WorkbenchMessage['type']>(type: Type) {
    const find = () => job.messages.findIndex((message, at) => at >= read && message.type === type);
    await job.until(() => find() >= 0);
    read = find() + 1;
    return job.messages[read - 1] as Message<Type>;
  }

  /** The stack at the next pause, such as `area:2 <module>:5`. */
  async function nextPlace() {
    const { frames } = await next('paused');
    return frames.map(({ name, line }) => `${name}:${line}`).join(' ');
  }

  return {
    job,
    send,
    next,
    nextPlace,
    /** For code that is running. */
    signal(command: WorkbenchCommand) {
      send(command);
      python.runtime.interrupt(job.id);
    },
    /** What the statement prints on stdout. */
    async execute(source: string, frame?: number) {
      const before = job.stdout.length;
      send({ type: 'execute', source, frame });
      await next('busy');
      await next('ready');
      return job.stdout.slice(before).replace(/^(>>>|\.\.\.) .*\n/gm, '');
    },
    async complete(word: string) {
      send({ type: 'complete', word });
      return (await next('completions')).names;
    },
    step(how: Resumption) {
      send({ type: 'resume', how });
      return nextPlace();
    },
    async variables(...path: VariablePath) {
      send({ type: 'list', path, count: 100 });
      const { variables } = await next('listing');
      return Object.fromEntries(variables.map(({ name, summary }) => [name, summary]));
    },
    finish() {
      send({ type: 'resume', how: 'continue' });
      return job.ended;
    },
    stop() {
      python.runtime.stop(job.id);
      return job.ended;
    },
  };
}
