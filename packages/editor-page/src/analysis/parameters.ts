import { mask } from '../python/scan';
import { type Call, splitOutside } from '../python/structure';

/** The parameters of `(a, sep=', ')`, each as written. */
export function splitSignature(signature: string): string[] {
  const inside = signature.slice(1, -1);
  return splitOutside(mask(inside), ',')
    .map(({ text, at }) => inside.slice(at, at + text.length).trim())
    .filter(Boolean);
}

export function parameterName(parameter: string): string {
  return parameter.replace(/\s*[:=].*/, '');
}

/** The index of the parameter that takes the argument being written, or -1. */
export function activeParameter(parameters: string[], { argument, keyword }: Call): number {
  if (keyword) {
    const named = parameters.findIndex((parameter) => parameterName(parameter) === keyword);
    return named >= 0 ? named : parameters.findIndex((parameter) => parameter.startsWith('**'));
  }
  let remaining = argument;
  for (const [index, parameter] of parameters.entries()) {
    if (parameter.startsWith('*')) return /^\*\w/.test(parameter) ? index : -1;
    if (parameter !== '/' && remaining-- === 0) return index;
  }
  return -1;
}
