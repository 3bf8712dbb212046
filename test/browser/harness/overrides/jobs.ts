import { createScriptedRuntime, type Script } from '../../../fakes/scripted-runtime';
import type { Override } from '../options';

/** The launch option `scripts` replaces Python with the scripted runtime. */
const override: Override = (_services, { scripts }) =>
  scripts ? { python: createScriptedRuntime(scripts as Record<string, Script>) } : undefined;

export default override;
