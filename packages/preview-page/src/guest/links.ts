import { decodeAddress, locate } from '../resolver/address';
import { compileSnippet } from '../resolver/script';
import { navigate } from './location';
import { listen, patchMethod } from './patch';
import { report } from './report';

/** Takes the place of an event's default action, after the page's listeners have had their say. */
function replaceDefault(event: Event, action: () => void): void {
  const path = event.composedPath();
  function finish(heard: Event): void {
    const isLast = event.cancelBubble || !event.bubbles || event.currentTarget === path.at(-1);
    if (heard !== event || !isLast || event.defaultPrevented) return;
    event.preventDefault();
    action();
  }
  // After this call no listener runs, ours included, but a microtask still precedes the default.
  patchMethod(event, 'stopImmediatePropagation', (_, stop) => {
    stop();
    queueMicrotask(() => finish(event));
  });
  path.forEach((target) => target.addEventListener(event.type, finish));
  setTimeout(() => path.forEach((target) => target.removeEventListener(event.type, finish)));
}

/** Returns false, and runs nothing, if `url` is not a `javascript:` URL. */
function runScriptUrl(url: string): boolean {
  const script = /^\s*javascript:(.*)/is.exec(url)?.[1];
  if (script === undefined) return false;
  window.eval(compileSnippet(decodeAddress(script)));
  return true;
}

function followLink(event: Event): void {
  const link = event
    .composedPath()
    .find((target) => target instanceof Element && target.matches('a[*|href], area[href]'));
  if (!(link instanceof Element)) return;
  replaceDefault(event, () => {
    const href = link.getAttribute('href') ?? link.getAttribute('xlink:href') ?? '';
    if (runScriptUrl(href)) return;
    if (link.hasAttribute('download')) report('note', 'Preview does not download files.');
    else navigate(href);
  });
}

function formSetting(form: HTMLFormElement, button: HTMLElement | null, name: string): string {
  return button?.getAttribute(`form${name}`) ?? form.getAttribute(name) ?? '';
}

function closesDialog(form: HTMLFormElement, button: HTMLElement | null): boolean {
  return formSetting(form, button, 'method').toLowerCase() === 'dialog';
}

function submitForm(form: HTMLFormElement, button: HTMLElement | null): void {
  const actionAttribute = formSetting(form, button, 'action');
  if (runScriptUrl(actionAttribute)) return;
  const action = new URL(actionAttribute || document.URL, document.baseURI);
  if (locate(action.href).place === 'outside') return navigate(action);
  if (formSetting(form, button, 'method').toLowerCase() === 'post') {
    return report('note', 'The form was not sent: Preview has no server to post to.');
  }
  const query = new URLSearchParams();
  new FormData(form).forEach((value, name) =>
    query.append(name, typeof value === 'string' ? value : value.name),
  );
  const buttonName = button?.getAttribute('name');
  if (buttonName) query.append(buttonName, button?.getAttribute('value') ?? '');
  action.search = query.toString();
  navigate(action);
}

function scheduleRefresh(): void {
  const content = document.querySelector('meta[data-http-equiv=refresh]')?.getAttribute('content');
  const [, seconds, address] =
    /^\s*([\d.]+)[\s;,]*(?:url\s*=\s*)?["']?([^"']*)/i.exec(content ?? '') ?? [];
  if (seconds) setTimeout(() => navigate(address, true), Number(seconds) * 1000);
}

/** The frame may not navigate, so links, forms and refreshes ask the shell to. */
export function installLinks(): void {
  listen('click', followLink);
  listen('submit', (event: SubmitEvent) => {
    const { target: form, submitter, isTrusted } = event;
    if (!isTrusted || !(form instanceof HTMLFormElement) || closesDialog(form, submitter)) return;
    replaceDefault(event, () => submitForm(form, submitter));
  });
  listen('DOMContentLoaded', scheduleRefresh);
  patchMethod(HTMLFormElement.prototype, 'submit', (form, original) =>
    closesDialog(form, null) ? original() : submitForm(form, null),
  );
  // A click on a link that is not in the document never passes the window.
  patchMethod(HTMLAnchorElement.prototype, 'click', (link, click) => {
    if (!link.isConnected)
      link.addEventListener('click', followLink, { capture: true, once: true });
    click();
  });
}
