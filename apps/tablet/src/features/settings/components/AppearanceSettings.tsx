import type { ReactNode } from 'react';
import { ChoiceChips, ControlRow, Group, Toggle } from '../../../components';
import { haptic, updateSettings, useSettings } from '../settings-store';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function AppearanceSettings(): ReactNode {
  const { appearance, haptics } = useSettings();
  return (
    <Group title="Look and feel">
      <ControlRow label="Theme">
        <ChoiceChips
          label="Theme"
          options={APPEARANCES}
          value={appearance}
          onChange={(next) => updateSettings({ appearance: next })}
        />
      </ControlRow>
      <Toggle
        label="Haptics"
        detail="A light tap from the key row, on tablets that can vibrate."
        value={haptics}
        onChange={(next) => {
          updateSettings({ haptics: next });
          haptic('selection');
        }}
      />
    </Group>
  );
}
