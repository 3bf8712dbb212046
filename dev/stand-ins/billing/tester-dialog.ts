/** Shows a plain browser dialog, and gives the result of the chosen answer. Escape takes the last. */
export async function askTester<Result>(
  title: string,
  question: string,
  answers: Record<string, () => Result>,
): Promise<Result> {
  const element = <Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    properties: Partial<HTMLElementTagNameMap[Tag]>,
  ): HTMLElementTagNameMap[Tag] => Object.assign(document.createElement(tag), properties);

  const labels = Object.keys(answers);
  const form = element('form', { method: 'dialog' });
  form.style.cssText =
    'display: grid; grid-auto-rows: minmax(44px, auto); gap: 8px; font: 15px Inter-Regular';
  form.append(
    element('h2', { textContent: title }),
    question,
    ...labels.map((label) => element('button', { textContent: label, value: label })),
  );

  const dialog = element('dialog', { ariaLabel: title });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  return (answers[dialog.returnValue || (labels.at(-1) as string)] as () => Result)();
}
