import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import type { EditorShortcut } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { useEditorPalette, useSettings } from '../../settings';
import { attachPage, configurePage, losePage, pageMessages, receiveFromPage } from './connection';

interface CodePageProps {
  shortcuts: EditorShortcut[];
  onShortcut(id: string): void;
}

/** The one web view that edits every file. Remounting a web view can crash Fabric, so it never is. */
export function CodePage({ shortcuts, onShortcut }: CodePageProps): ReactNode {
  const { WebPage } = getServices();
  const palette = useEditorPalette();
  const fontSize = useSettings((settings) => settings.fontSize);
  const wordWrap = useSettings((settings) => settings.wordWrap);
  const runShortcut = useEffectEvent(onShortcut);

  useLayoutEffect(
    () => configurePage({ type: 'configure', palette, fontSize, wordWrap, shortcuts }),
    [palette, fontSize, wordWrap, shortcuts],
  );
  useEffect(
    () =>
      pageMessages.subscribe((message) => {
        if (message.type === 'shortcut') runShortcut(message.id);
      }),
    [],
  );

  return (
    <WebPage
      ref={attachPage}
      page="editor"
      label="Code editor"
      backgroundColor={palette.background}
      onMessage={receiveFromPage}
      onTerminated={losePage}
    />
  );
}
