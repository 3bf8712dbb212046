import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import type { AppDriver } from '../app-driver';
import { EditorDriver } from '../editor/editor-driver';

type Picked = Parameters<FileChooser['setFiles']>[0];

export function zipOf(contents: Record<string, string>, level: 0 | 6 = 6) {
  const entries = Object.entries(contents).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

export const fileNamed = (name: string, buffer: Buffer) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});

/** Taps a button in the sheet or dialog on top. */
export const choose = (app: AppDriver, name: string) => app.dialogButton(name).tap();

export const treeRow = (app: AppDriver, name: string) => new EditorDriver(app).row(name);

/** Taps `button`, and selects `picked` in the file picker that it opens. */
export async function tapAndPickFiles(button: Locator, picked: Picked) {
  const chooserEvent = button.page().waitForEvent('filechooser');
  await button.tap();
  await (await chooserEvent).setFiles(picked);
}

export function chooseAndPick(app: AppDriver, name: string, picked: Picked) {
  return tapAndPickFiles(app.dialogButton(name), picked);
}

export async function startImport(app: AppDriver, source: 'Zip file' | 'Folder', picked: Picked) {
  await app.button('Import').tap();
  await chooseAndPick(app, source, picked);
}

/** Resolves to the shared file. The browser's stand-in for the share sheet is a download. */
export async function tapAndReceiveFile(button: Locator) {
  const downloadEvent = button.page().waitForEvent('download');
  await button.tap();
  const download = await downloadEvent;
  return fileNamed(download.suggestedFilename(), await readFile(await download.path()));
}

export function chooseAndReceive(app: AppDriver, name: string) {
  return tapAndReceiveFile(app.dialogButton(name));
}

export async function showMenuOf(app: AppDriver, entry: string) {
  // Hovering waits until no closing sheet is in the way.
  await treeRow(app, entry).hover();
  await app.longPress(treeRow(app, entry));
}

export async function chooseFor(app: AppDriver, entry: string, action: string) {
  await showMenuOf(app, entry);
  await choose(app, action);
}
