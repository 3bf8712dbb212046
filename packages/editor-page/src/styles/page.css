@import './code.css';
@import './gutters.css';
@import './popups.css';
@import './find.css';

/* The colour variables are the palette's own names. `#editor` outranks CodeMirror's base theme. */

@font-face {
  font-family: 'Fira Code';
  src: url('FiraCode-Regular.ttf');
}

@font-face {
  font-family: Inter;
  src: url('Inter-Regular.ttf');
}

:root {
  --code-font: 'Fira Code', monospace;
  --plain-font: 14px/20px Inter, sans-serif;
  --target: 44px;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

html,
body,
#editor,
#editor .cm-editor {
  height: 100%;
  margin: 0;
  outline: none;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-variant-ligatures: none;
  text-rendering: optimizeSpeed;
}

#editor .blank {
  visibility: hidden;
}

button {
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--text);
  font: var(--plain-font);
  cursor: pointer;
}

button:active {
  background: var(--selection);
}

button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

code {
  font-family: var(--code-font);
  font-size: 13px;
  font-variant-ligatures: none;
}

.chevron {
  display: inline-block;
  width: 0.4em;
  height: 0.4em;
  border: solid currentColor;
  border-width: 0 1.5px 1.5px 0;
  vertical-align: middle;
}

.chevron.down {
  transform: translateY(-35%) rotate(45deg);
}

.chevron.up {
  transform: translateY(15%) rotate(-135deg);
}

.chevron.right {
  transform: translate(-20%, -15%) rotate(-45deg);
}
