import { satisfies, valid, validRange } from '@renovatebot/pep440';
import { canonicalName, type PackageMetadata } from './metadata';

/** The values of the variables in a requirement's marker (PEP 508). */
type Environment = Partial<Record<string, string>>;

const REQUIREMENT = /^([\w.-]+)\s*(?:\[([^\]]*)\])?([^;]*)(?:;(.*))?$/;
const MARKER_TOKEN = /"[^"]*"|'[^']*'|not\s+in\b|[\w.]+|[<>=!~]+|[()]/g;

export function environmentOf(pythonVersion: string, system: string): Environment {
  return {
    python_version: pythonVersion.split('.', 2).join('.'),
    python_full_version: pythonVersion,
    implementation_version: pythonVersion,
    implementation_name: 'cpython',
    platform_python_implementation: 'CPython',
    os_name: 'posix',
    // Python 3.12 calls Android Linux.
    sys_platform: system === 'ios' ? 'ios' : 'linux',
    platform_system: system === 'ios' ? 'iPadOS' : 'Linux',
  };
}

/** A specifier or a version that cannot be read rules nothing out. */
export function allows(specifier: string, version: string): boolean {
  if (!specifier || !validRange(specifier) || !valid(version)) return true;
  return satisfies(version, specifier, { prereleases: true });
}

function compare(left: string, operator: string, right: string): boolean {
  if (operator.endsWith('in')) return right.includes(left) === (operator === 'in');
  if (valid(left) && validRange(operator + right)) return allows(operator + right, left);
  return operator === '!=' ? left !== right : operator.endsWith('=') && left === right;
}

function evaluateMarker(marker: string, environment: Environment): boolean {
  const tokens: string[] = marker.match(MARKER_TOKEN) ?? [];
  const acceptToken = (token: string): boolean => tokens[0] === token && !!tokens.shift();

  function readValue(): string {
    const token = tokens.shift() ?? '';
    return /^["']/.test(token) ? token.slice(1, -1) : `${environment[token] ?? ''}`;
  }
  function evaluateComparison(): boolean {
    const isExtra = tokens[0] === 'extra' || tokens[2] === 'extra';
    const [left, operator, right] = [readValue(), tokens.shift() ?? '', readValue()];
    // Names of extras are normalised before they are compared (PEP 685).
    return isExtra
      ? compare(canonicalName(left), operator, canonicalName(right))
      : compare(left, operator, right);
  }
  function evaluateTerm(): boolean {
    if (!acceptToken('(')) return evaluateComparison();
    const result = evaluateOr();
    acceptToken(')');
    return result;
  }
  function evaluateAnd(): boolean {
    let result = evaluateTerm();
    while (acceptToken('and')) result = evaluateTerm() && result;
    return result;
  }
  function evaluateOr(): boolean {
    let result = evaluateAnd();
    while (acceptToken('or')) result = evaluateAnd() || result;
    return result;
  }
  return evaluateOr();
}

/** What a package needs that is absent or of the wrong version, such as `idna <4,>=2.5`. */
export function unmetRequirements(
  wanting: PackageMetadata,
  installed: PackageMetadata[],
  environment: Environment,
): string[] {
  const unmet = new Set<string>();
  const visited = new Set<string>();

  function visit({ name: owner, requirements }: PackageMetadata, extra: string): void {
    if (visited.has(`${owner}[${extra}]`)) return;
    visited.add(`${owner}[${extra}]`);
    for (const requirement of requirements) {
      const [, name, extras = '', versions = '', marker] = REQUIREMENT.exec(requirement) ?? [];
      if (!name || !(marker ? evaluateMarker(marker, { ...environment, extra }) : !extra)) continue;
      const specifier = versions.includes('@') ? '' : versions.replace(/[\s()]/g, '');
      const found = installed.find((other) => canonicalName(other.name) === canonicalName(name));
      if (!found) unmet.add(`${name} ${specifier}`.trim());
      else if (!allows(specifier, found.version)) {
        unmet.add(`${name} ${specifier} (${found.version} is installed)`);
      } else for (const each of extras.match(/[\w.-]+/g) ?? []) visit(found, each);
    }
  }

  visit(wanting, '');
  return [...unmet];
}
