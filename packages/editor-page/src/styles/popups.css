#editor .cm-tooltip {
  box-sizing: border-box;
  max-width: min(560px, 100vw);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: var(--plain-font);
  font-variant-ligatures: none;
}

.cm-tooltip p {
  margin: 0;
  overflow-wrap: anywhere;
}

.cm-tooltip button {
  color: var(--accent);
}

#suggestions {
  position: absolute;
  z-index: 600;
  contain: strict;
  overflow: hidden auto;
  overscroll-behavior: contain;
  border-radius: 8px;
  outline: 1px solid var(--border);
  background: var(--surface);
  font-family: var(--code-font);
  font-size: 13px;
  cursor: pointer;
}

[role='option'] {
  position: absolute;
  right: 0;
  left: 0;
  padding: 0 12px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

[role='option'] i {
  color: var(--muted);
  font-style: normal;
}

.is-function,
.is-method {
  color: var(--function);
}

.is-class,
.is-type,
.is-module {
  color: var(--type);
}

.is-keyword {
  color: var(--keyword);
}

[role='option']:active,
[role='option'][aria-selected='true'] {
  background: var(--selection);
  color: var(--text);
}

[role='option'][aria-selected='true'] i {
  color: inherit;
}

.problem-card > div,
.signature {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.problem-card > div {
  border-left: 3px solid var(--severity);
}

.problem-card > div + div {
  border-top: 1px solid var(--border);
}

.problem-card p {
  padding: 12px;
}

.signature {
  flex-wrap: nowrap;
}

.cm-editor:not(.cm-focused) > .signature {
  visibility: hidden;
}

.signature > div {
  min-width: 0;
  padding: 8px 12px;
}

.signature code {
  display: block;
  max-height: 80px;
  overflow: hidden;
}

.signature mark {
  background: none;
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.signature p {
  color: var(--muted);
  font-size: 13px;
}

.signature button {
  flex: none;
  align-self: stretch;
  width: 88px;
  border-left: 1px solid var(--border);
  border-radius: 0;
  font-size: 13px;
  line-height: 16px;
}
