import { type Diagnostic, initSync, PositionEncoding, Workspace } from '@astral-sh/ruff-wasm-web';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { gunzipSync } from 'fflate';
import { type CheckerApi, type Finding, mostImportant, offsetsIn } from '../checks/finding';
import { explainTypography } from '../checks/typography';
import { serve } from './serve';

/** Ruff's WebAssembly, gzipped, in base64. The build puts it in, as a blob worker cannot fetch. */
declare const RUFF_WASM: string;

const SYNTAX = 'invalid-syntax';
/** Rules for code that still runs: unused, repeated or doubtful. The rest fail when reached. */
const WARNINGS = /^(F401|F504|F52[23]|F60[12]|F63[124]|F811|F84\d|PLE25\d\d|W\d+)$/;

const SETTINGS = {
  'target-version': 'py312',
  builtins: ['input_file_text', 'input_files'],
  lint: {
    select: ['F', 'PLE', 'W605'],
    // Star imports and f-strings without fields are matters of style.
    ignore: ['F403', 'F405', 'F541'],
  },
};

initSync({ module: gunzipSync(fromBase64(RUFF_WASM)) });
const workspace = new Workspace(SETTINGS, PositionEncoding.Utf16);

function findingsOf(diagnostics: Diagnostic[], text: string): Finding[] {
  const offsetOf = offsetsIn(text);
  const at = ({ row, column }: Diagnostic['end_location']): number => offsetOf(row, column);
  return diagnostics.map(({ code, message, start_location, end_location, fix }) => ({
    from: at(start_location),
    to: at(end_location),
    severity: WARNINGS.test(code ?? '') ? 'warning' : 'error',
    message,
    fix: fix
      ? {
          title: fix.message ?? 'Fix',
          changes: fix.edits.map((edit) => [
            at(edit.location),
            at(edit.end_location),
            edit.content ?? '',
          ]),
        }
      : undefined,
  }));
}

serve({
  check({ path }, text): Finding[] {
    const diagnostics: Diagnostic[] = workspace.check(text);
    // A package's `__init__.py` imports names in order to pass them on.
    const skipped = [SYNTAX, /(^|\/)__init__\.pyi?$/.test(path) ? 'F401' : ''];
    const syntax = diagnostics.filter(({ code }) => code === SYNTAX);
    const others = diagnostics.filter(({ code }) => !skipped.includes(code ?? ''));
    return mostImportant([
      ...explainTypography(text, findingsOf(syntax, text)),
      ...findingsOf(others, text),
    ]);
  },

  format: (_params, text) => workspace.format(text),
} satisfies CheckerApi);
