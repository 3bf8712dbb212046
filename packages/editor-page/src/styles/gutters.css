#editor .cm-gutters {
  border: 0;
  background: var(--background);
  color: var(--muted);
  cursor: pointer;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#editor .cm-lineNumbers .cm-gutterElement {
  min-width: 28px;
  padding: 0 2px;
}

#editor .cm-lineNumbers:first-child .cm-gutterElement {
  min-width: var(--target);
  padding-left: 8px;
}

.cm-lineNumbers .has-warning {
  color: var(--warning);
}

.cm-lineNumbers .has-error {
  color: var(--error);
}

.cm-foldGutter {
  width: 26px;
  text-align: center;
}

.breakpoint-gutter {
  width: 26px;
}

.breakpoint {
  background: radial-gradient(circle at 60% 0.8em, var(--error) 5.5px, transparent 6px);
}

.breakpoint.conditional {
  background: radial-gradient(
    circle at 60% 0.8em,
    transparent 2.5px,
    var(--warning) 3px 5.5px,
    transparent 6px
  );
}
