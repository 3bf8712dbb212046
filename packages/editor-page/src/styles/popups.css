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

#editor .cm-tooltip-autocomplete > ul {
  --row: 30px;
  width: min(360px, 100vw - 2px);
  min-width: 0;
  max-width: none;
  max-height: calc(var(--row) * 5.5);
  font: 13px / var(--row) var(--code-font);
  font-variant-ligatures: none;
}

@media (any-pointer: coarse) {
  #editor .cm-tooltip-autocomplete > ul {
    --row: var(--target);
    max-height: calc(var(--row) * 4.5);
  }
}

#editor .cm-tooltip-autocomplete li {
  padding: 0 12px;
  line-height: inherit;
  color: var(--text);
}

#editor .cm-tooltip-autocomplete li[aria-selected] {
  background: var(--selection);
}

#editor li[aria-selected] > span {
  color: var(--text);
}

:is(.is-function, .is-method) > .cm-completionLabel {
  color: var(--function);
}

:is(.is-class, .is-type, .is-module) > .cm-completionLabel {
  color: var(--type);
}

.is-keyword > .cm-completionLabel {
  color: var(--keyword);
}

#editor .cm-completionMatchedText {
  text-decoration: none;
  font-weight: bold;
}

#editor .cm-completionDetail {
  margin-left: 8px;
  color: var(--muted);
  font-style: normal;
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
