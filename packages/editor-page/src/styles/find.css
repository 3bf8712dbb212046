#editor .cm-panels {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.find {
  padding: 4px 8px;
  font: var(--plain-font);
}

.find .row {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  margin: 4px 0;
}

.find .field {
  display: flex;
  flex: 1 1 120px;
  align-items: center;
  min-width: 0;
  border-radius: 8px;
  background: var(--background);
  box-shadow: inset 0 0 0 1px var(--border);
}

.find .field:focus-within {
  box-shadow: inset 0 0 0 1.5px var(--accent);
}

.find input {
  flex: 1;
  width: 0;
  height: var(--target);
  padding: 0 12px;
  border: 0;
  outline: none;
  background: none;
  color: var(--text);
  caret-color: var(--accent);
  font: 14px var(--code-font);
  font-variant-ligatures: none;
}

.find input::placeholder,
.find .status {
  color: var(--muted);
  font: var(--plain-font);
}

.find .status {
  padding-right: 12px;
  font-size: 13px;
  white-space: nowrap;
}

.find .actions {
  display: flex;
  justify-content: space-between;
  gap: 2px;
  width: 274px;
}

.find .option {
  padding: 0;
  color: var(--muted);
  font: 13px var(--code-font);
  font-variant-ligatures: none;
}

.find .option[aria-pressed='true'] {
  background: var(--selection);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--text);
}

.find .replacing {
  gap: 8px;
}

.find .replacing button {
  flex: 1 1 auto;
  box-shadow: inset 0 0 0 1px var(--border);
  white-space: nowrap;
}

.find .chevron {
  font-size: 18px;
}

.find .cross {
  display: block;
  width: 16px;
  height: 16px;
  margin: auto;
  background:
    linear-gradient(currentColor 0 0) center / 100% 1.5px no-repeat,
    linear-gradient(currentColor 0 0) center / 1.5px 100% no-repeat;
  transform: rotate(45deg);
}

.find .failure:not(:empty) {
  padding: 2px 4px 6px;
  color: var(--error);
}

@media (max-width: 480px) {
  .find .actions {
    width: 100%;
  }

  .find .replacing {
    width: auto;
  }
}
