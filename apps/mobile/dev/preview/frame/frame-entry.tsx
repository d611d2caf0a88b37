import '../fonts.css';
import './frame.css';

import { createRoot } from 'react-dom/client';

import type { PreviewServer } from '../preview-controls';
import { getRootElement } from '../root-element';
import { PreviewPage } from './PreviewPage';

async function renderPreviewPage(): Promise<void> {
  const response = await fetch('dev-servers.json');
  const servers: PreviewServer[] = await response.json();
  createRoot(getRootElement()).render(<PreviewPage servers={servers} />);
}

// A viewport of a phone's or a tablet's size has no room for the frame, and is the device itself.
if (matchMedia('(max-width: 834px), (pointer: coarse)').matches) location.replace('app.html');
else void renderPreviewPage();
