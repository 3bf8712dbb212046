import { EditorView } from '@codemirror/view';
import { send } from '../bridge';
import { currentView } from '../documents';
import { forgetFileTexts } from '../python/project-files';

export const focusTracking = EditorView.domEventObservers({
  focus(): void {
    // A script or a sync may have changed files while the user was elsewhere.
    forgetFileTexts();
    send({ type: 'focus', focused: true });
  },
  blur(): void {
    // `showDocument` and `commitComposition` restore the focus synchronously, which is no blur.
    queueMicrotask(() => {
      if (!currentView().hasFocus) send({ type: 'focus', focused: false });
    });
  },
  mouseup(): void {
    // Soon after gaining focus CodeMirror writes its selection to the page. On a busy tablet that
    // comes before `selectionchange`, and would undo the tap that gave the focus.
    document.dispatchEvent(new Event('selectionchange'));
  },
});
