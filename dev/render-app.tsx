import type { Services } from '@coilpad/contracts';
import { createRoot } from 'react-dom/client';
import { App } from '../apps/tablet/src/App';
import './page.css';
import { ignoreSecondaryClicks } from './secondary-clicks';
import { installBackButton } from './stand-ins/device/back-button';
import { installColorSchemeSetter } from './stand-ins/device/color-scheme';
import { dropStrayClicks } from './stray-clicks';

export function renderApp(services: Services): void {
  installBackButton();
  installColorSchemeSetter();
  dropStrayClicks();
  ignoreSecondaryClicks();
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
