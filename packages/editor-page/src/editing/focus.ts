import { EditorView } from '@codemirror/view';
import { send } from '../bridge';
import { forgetFileTexts } from '../python/project-files';

export const focusTracking = EditorView.domEventObservers({
  focus(): void {
    // A script or a sync may have changed files while the user was elsewhere.
    forgetFileTexts();
    send({ type: 'focus', focused: true });
  },
  blur({ relatedTarget }): void {
    const goesToNextFile = relatedTarget instanceof Element && relatedTarget.matches('.cm-content');
    if (!goesToNextFile) send({ type: 'focus', focused: false });
  },
  mouseup(): void {
    // Soon after gaining focus CodeMirror writes its selection to the page. On a busy tablet that
    // comes before `selectionchange`, and would undo the tap that gave the focus.
    document.dispatchEvent(new Event('selectionchange'));
  },
});
