#editor .cm-scroller {
  overflow: auto;
  background: var(--background);
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  font-family: var(--code-font);
  font-size: var(--font-size, 13px);
  line-height: 1.6;
}

#editor .cm-content {
  padding: 8px 0 96px;
  caret-color: var(--accent);
}

#editor .cm-line {
  padding: 0 16px 0 4px;
}

::selection {
  background: var(--selection);
}

#editor .cm-activeLine {
  background: var(--activeLine);
}

#editor .cm-line.execution-line {
  background: var(--selection);
  box-shadow: inset 3px 0 var(--warning);
}

#editor .cm-matchingBracket {
  background: none;
}

#editor .cm-focused .cm-matchingBracket,
#editor .cm-snippetField,
.match {
  background: var(--selection);
}

.match.selected {
  outline: 1.5px solid var(--accent);
  border-radius: 2px;
}

#editor .cm-nonmatchingBracket,
#editor .cm-specialChar {
  background: none;
  color: var(--error);
}

#editor .cm-foldPlaceholder {
  margin: 0 6px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: var(--surface);
  color: var(--muted);
}

.error {
  --severity: var(--error);
}

.warning {
  --severity: var(--warning);
}

.problem {
  text-decoration-line: underline;
  text-decoration-style: wavy;
  text-decoration-color: var(--severity);
  text-decoration-skip-ink: none;
  text-underline-offset: 3px;
}

.keyword {
  color: var(--keyword);
}

.string {
  color: var(--string);
}

.number {
  color: var(--number);
}

.function {
  color: var(--function);
}

.type {
  color: var(--type);
}

.tag {
  color: var(--tag);
}

.comment {
  color: var(--comment);
}

.strong {
  font-weight: bold;
}

.emphasis {
  font-style: italic;
}
