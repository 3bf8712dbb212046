/** Strings among `children` become text, never markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) created.setAttribute(name, value);
  created.append(...children);
  return created;
}

/** Keeps a tap on `target` from moving the focus, which would hide the on-screen keyboard. */
export function preventFocusChange(target: HTMLElement): void {
  target.addEventListener('mousedown', (event) => event.preventDefault());
}

/** A button that does not take the focus. */
export function button(
  text: string,
  attributes: Record<string, string>,
  onPress: () => void,
): HTMLButtonElement {
  const created = element('button', { type: 'button', ...attributes }, text);
  preventFocusChange(created);
  created.addEventListener('click', onPress);
  return created;
}
