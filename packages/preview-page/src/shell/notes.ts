import type { ProjectFile, SourceFile } from './project-files';

export function unavailableNote(path: string, file: Exclude<ProjectFile, SourceFile>): string {
  if (file.kind === 'folder') return `${path} is a folder, not a file.`;
  if (file.kind === 'refused') return `${path} was not loaded. ${file.reason}`;
  const missing = `${path} was not found in this project.`;
  return file.similar ? `${missing} ${file.similar} differs only by letter case.` : missing;
}

export function blockedNote(address: string): string {
  return `${address} was blocked. Preview loads this project's files only.`;
}

export function bareModuleNote(name: string): string {
  return `The module "${name}" was not found. Start its path with ./ or name it in an import map.`;
}
