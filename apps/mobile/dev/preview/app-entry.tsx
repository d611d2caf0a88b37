import './fonts.css';
import './app.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createAppServices } from '../../src/services/app-services';
import { createDemoBackend } from '../demo/create-demo-backend';
import { createBrowserAdapters } from './adapters/create-browser-adapters';
import { setFontScale } from './font-scale';
import { getRootElement } from './root-element';
import { SystemBars } from './SystemBars';

const platformAdapters = createBrowserAdapters();
const services = createAppServices({ platformAdapters, createDemoBackend });
services.push.registerBackgroundHandlers();

window.previewControls = {
  async connectServers(servers) {
    for (const { name, baseUrl, machineId, token } of servers) {
      await services.serverRegistry.addServer({ name, baseUrl, machineId }, { token, headers: {} });
    }
  },
  enterDemo: () => services.serverRegistry.enterDemo(),
  openDeepLink: platformAdapters.deepLinks.openUrl,
  setFontScale,
  pushGateway: platformAdapters.pushGateway,
};

// A phone has its fonts before the first layout.
void Promise.all([...document.fonts].map((font) => font.load())).then(() =>
  createRoot(getRootElement()).render(
    <>
      <App services={services} />
      <SystemBars />
    </>,
  ),
);
