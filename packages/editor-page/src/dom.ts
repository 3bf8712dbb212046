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

/** A button that leaves the focus, and so the on-screen keyboard, where it is. */
export function button(
  text: string,
  attributes: Record<string, string>,
  onPress: () => void,
): HTMLButtonElement {
  const created = element('button', { type: 'button', ...attributes }, text);
  created.addEventListener('mousedown', (event) => event.preventDefault());
  created.addEventListener('click', onPress);
  return created;
}
