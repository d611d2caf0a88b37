import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DEVICES } from '../devices';
import type { PreviewServer } from '../preview-controls';
import { ControlPanel, type Device } from './ControlPanel';

/** The space that frame.css takes for the panel, the gaps and the bezel. */
const RESERVED_WIDTH = 480;
const RESERVED_HEIGHT = 64;

/** The app runs in an iframe so that its window has the device's dimensions. */
export function PreviewPage({ servers }: { servers: PreviewServer[] }) {
  const [device, setDevice] = useState<Device>(DEVICES.phone);
  const [isAppLoaded, setIsAppLoaded] = useState(false);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const viewport = useWindowDimensions();
  const scale = Math.min(
    1,
    (viewport.width - RESERVED_WIDTH) / device.width,
    (viewport.height - RESERVED_HEIGHT) / device.height,
  );

  function restartApp() {
    setIsAppLoaded(false);
    iframeRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <div
        className={clsx('device', device === DEVICES.phone && 'device-rounded')}
        style={{ width: device.width * scale, height: device.height * scale }}
      >
        <iframe
          ref={iframeRef}
          title="Pennant"
          src="app.html"
          width={device.width}
          height={device.height}
          style={{ scale }}
          onLoad={() => setIsAppLoaded(true)}
        />
      </div>
      <ControlPanel
        servers={servers}
        selectedDevice={device}
        onSelectDevice={setDevice}
        isAppLoaded={isAppLoaded}
        onRestartApp={restartApp}
        getAppWindow={() => iframeRef.current?.contentWindow}
      />
    </main>
  );
}
