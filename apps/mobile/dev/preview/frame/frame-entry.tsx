import '../fonts.css';
import './frame.css';

import { createRoot } from 'react-dom/client';

import { eraseAppStorage } from '../adapters/browser-storage';
import type { PreviewServer } from '../preview-controls';
import { getRootElement } from '../root-element';
import { PreviewPage } from './PreviewPage';

const MACHINE_IDS_KEY = 'preview:machine-ids';

/** Each `npm run dev` starts new servers, so those that the app saved in an earlier run never answer again. */
function eraseDataOfEarlierRun(servers: PreviewServer[]): void {
  const machineIds = servers.map((server) => server.machineId).join();
  if (localStorage.getItem(MACHINE_IDS_KEY) !== machineIds) eraseAppStorage();
  localStorage.setItem(MACHINE_IDS_KEY, machineIds);
}

async function renderPreviewPage(): Promise<void> {
  const response = await fetch('dev-servers.json');
  const servers: PreviewServer[] = await response.json();
  eraseDataOfEarlierRun(servers);
  createRoot(getRootElement()).render(<PreviewPage servers={servers} />);
}

// A viewport of a phone's or a tablet's size has no room for the frame, and is the device itself.
if (matchMedia('(max-width: 834px), (pointer: coarse)').matches) location.replace('app.html');
else void renderPreviewPage();
