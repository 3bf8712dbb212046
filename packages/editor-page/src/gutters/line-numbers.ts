import { lineNumbers } from '@codemirror/view';

/** Line numbers that select their line on a tap, or extend the selection with Shift. */
export const selectingLineNumbers = lineNumbers({
  domEventHandlers: {
    mousedown(view, line, event): boolean {
      const { from, to } = (event as MouseEvent).shiftKey ? view.state.selection.main : line;
      const lineEnd = Math.min(line.to + 1, view.state.doc.length);
      view.dispatch({
        selection: { anchor: Math.min(from, line.from), head: Math.max(to, lineEnd) },
        userEvent: 'select.line',
      });
      view.focus();
      return true;
    },
  },
});
