import type { Services } from '@coilpad/contracts';
import { createRoot } from 'react-dom/client';
import { App } from '../apps/tablet/src/App';
import './page.css';
import { ignoreSecondaryClicks } from './secondary-clicks';
import { installBackButton } from './stand-ins/device/back-button';
import { dropStrayClicks } from './stray-clicks';

export function renderApp(services: Services): void {
  installBackButton();
  dropStrayClicks();
  ignoreSecondaryClicks();
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
