import type { Services } from '@coilpad/contracts';
import { createRoot } from 'react-dom/client';
import { App } from '../apps/tablet/src/App';
import './page.css';
import { installBackButton } from './stand-ins/device/back-button';

export function renderApp(services: Services): void {
  installBackButton();
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
