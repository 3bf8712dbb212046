import { useEffect } from 'react';
import { hasOpenOverlay, useOverlays } from '../../../components';
import { usePanes } from '../panes/panes-store';
import { listenForShortcuts, sendCommand } from './connection';
import { usePageStatus } from './page-status';

function restoreWebViewFocus(): void {
  if (!usePageStatus.getState().focused) listenForShortcuts();
}

/**
 * Only a focused web view receives hardware shortcuts, and sheets, dialogs and a pane's fields take
 * the focus. This returns it when they close. Store subscriptions run before the next render, so a
 * field that focuses itself in that render keeps the focus.
 */
export function useShortcutFocus(editorVisible: boolean): void {
  useEffect(() => {
    if (!editorVisible) return sendCommand('blur');
    listenForShortcuts();
    const unsubscribeOverlays = useOverlays.subscribe((state, previous) => {
      // On Android, `KeyboardController.dismiss` does not blur a web view.
      if (!hasOpenOverlay(previous) && hasOpenOverlay(state)) sendCommand('blur');
      if (hasOpenOverlay(previous) && !hasOpenOverlay(state)) restoreWebViewFocus();
    });
    const unsubscribePanes = usePanes.subscribe((state, previous) => {
      if (previous.front !== null && !state.open.includes(previous.front)) restoreWebViewFocus();
    });
    return () => {
      unsubscribeOverlays();
      unsubscribePanes();
    };
  }, [editorVisible]);
}
