import { clsx } from 'clsx';

import { eraseAppStorage } from '../adapters/browser-storage';
import { type DeviceName, DEVICES } from '../devices';
import type { PreviewServer } from '../preview-controls';
import { NotificationPanel } from './NotificationPanel';

export type Device = (typeof DEVICES)[DeviceName];

interface ControlPanelProps {
  servers: PreviewServer[];
  selectedDevice: Device;
  onSelectDevice: (device: Device) => void;
  /** The app's window has no `previewControls` until it has loaded. */
  isAppLoaded: boolean;
  onRestartApp: () => void;
  getAppWindow: () => Window | null | undefined;
}

export function ControlPanel({
  servers,
  selectedDevice,
  onSelectDevice,
  isAppLoaded,
  onRestartApp,
  getAppWindow,
}: ControlPanelProps) {
  function eraseAppData() {
    eraseAppStorage();
    onRestartApp();
  }

  function openDeepLink(formData: FormData) {
    getAppWindow()?.previewControls.openDeepLink(String(formData.get('url')).trim());
  }

  return (
    <aside>
      <h1>Pennant preview</h1>

      <h2>Dev servers</h2>
      <p>Real servers and real agents on sample repositories. The model is scripted.</p>
      <dl>
        {servers.map((server) => (
          <div key={server.machineId}>
            <dt>{server.name}</dt>
            <dd>{server.baseUrl}</dd>
            <dd>{server.token}</dd>
          </div>
        ))}
      </dl>
      <button
        className="primary"
        disabled={!isAppLoaded}
        onClick={() => getAppWindow()?.previewControls.connectServers(servers)}
      >
        Connect dev servers
      </button>

      <h2>Lock screen</h2>
      <NotificationPanel getAppWindow={getAppWindow} />

      <h2>Device</h2>
      <div className="row">
        {Object.values(DEVICES).map((device) => (
          <button
            key={device.label}
            className={clsx(device === selectedDevice && 'selected')}
            aria-pressed={device === selectedDevice}
            onClick={() => onSelectDevice(device)}
          >
            {device.label}
          </button>
        ))}
      </div>
      <div className="row">
        <button onClick={onRestartApp}>Restart app</button>
        <button onClick={eraseAppData}>Erase app data</button>
      </div>

      <h2>Deep link</h2>
      <form className="row" action={openDeepLink}>
        <input name="url" aria-label="Deep link" placeholder="pennant://" required />
        <button disabled={!isAppLoaded}>Open</button>
      </form>
    </aside>
  );
}
