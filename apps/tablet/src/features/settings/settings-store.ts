import type { EditorPalette, HapticKind } from '@coilpad/contracts';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import * as v from 'valibot';
import { create } from 'zustand';
import { reportError } from '../../components';
import { createSerialQueue, defineRecords, getServices } from '../../services';
import { themes, useTheme, type Theme } from '../../theme';
import { EDITOR_THEMES, editorPalette } from './editor-themes';

/** The editor's font size, in points. */
export const FONT_SIZE = { min: 10, max: 32 };

const schema = v.object({
  appearance: v.optional(v.picklist(['system', 'dark', 'light']), 'system'),
  editorTheme: v.optional(v.picklist(EDITOR_THEMES), 'coilpad'),
  fontSize: v.optional(
    v.pipe(
      v.number(),
      v.transform(Math.round),
      v.toMinValue(FONT_SIZE.min),
      v.toMaxValue(FONT_SIZE.max),
    ),
    13,
  ),
  wordWrap: v.optional(v.boolean(), false),
  haptics: v.optional(v.boolean(), true),
});

type Settings = v.InferOutput<typeof schema>;

const records = defineRecords<Settings>({
  kind: 'settings',
  noun: 'settings record',
  version: 1,
  schema,
});
const inTurn = createSerialQueue();

export const useSettings = create<Settings>(() => v.getDefaults(schema));

export async function startSettings(): Promise<void> {
  useSettings.setState((await records.read('current')) ?? useSettings.getInitialState());
}

/** A font size is rounded and held within `FONT_SIZE`. */
export function updateSettings(patch: Partial<Settings>): void {
  const settings = v.parse(schema, { ...useSettings.getState(), ...patch });
  useSettings.setState(settings);
  inTurn(() => records.write('current', settings)).catch((error: unknown) =>
    reportError(error, 'The setting was not saved'),
  );
}

/**
 * Returns the theme for the `appearance` setting. Also applies the setting to native UI: the editor's
 * keyboard, pickers and Android's navigation bar.
 */
export function useChosenTheme(): Theme {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  return themes[appearance === 'system' ? system : appearance];
}

export function useEditorPalette(): EditorPalette {
  const editorTheme = useSettings((settings) => settings.editorTheme);
  return editorPalette(editorTheme, useTheme().mode);
}

export function haptic(kind: HapticKind): void {
  if (useSettings.getState().haptics) getServices().device.haptic(kind);
}
