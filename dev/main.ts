import { renderApp } from './render-app';
import { createStandIns } from './stand-ins';

renderApp(await createStandIns());
