import { connectToApp, tellApp } from './app-bridge';
import { go, noteBlocked, openPage, refresh, reloadIfUsed } from './browser';
import { receiveFile } from './project-files';
import { loadLocalStorage } from './storage';

const { style } = document.documentElement;
let pageWidth: number | null = null;

/** A page wider than the panel is scaled down, so that its media queries see the chosen width. */
function fitPage(): void {
  const scale = pageWidth && innerWidth ? Math.min(1, innerWidth / pageWidth) : 1;
  style.setProperty('--width', pageWidth ? `${pageWidth}px` : '100%');
  style.setProperty('--scale', `${scale}`);
}

window.addEventListener('resize', fitPage);

// A navigation that got past the frame's runtime is refused here, by this page's policy.
document.addEventListener('securitypolicyviolation', (event) => noteBlocked(event.blockedURI));

connectToApp((command) => {
  switch (command.type) {
    case 'storage':
      return loadLocalStorage(command.items);
    case 'layout':
      pageWidth = command.width;
      style.background = command.background;
      return fitPage();
    case 'open':
      return openPage(command.path);
    case 'file':
      return receiveFile(command.path, command.file);
    case 'update':
      command.files.forEach(([path, file]) => receiveFile(path, file));
      return command.refresh ? refresh() : reloadIfUsed(command.files.map(([path]) => path));
    case 'back':
      return go(-1);
    case 'ping':
      return tellApp({ type: 'pong' });
  }
});
