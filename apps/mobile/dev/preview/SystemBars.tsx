import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { createPortal } from 'react-dom';

/** Draws the status bar and the home indicator over the app, so that content behind them is noticed. */
export function SystemBars() {
  return createPortal(
    <div aria-hidden>
      <div className="system-bar status-bar">
        <Wifi size={16} />
        <BatteryFull size={20} />
      </div>
      <div className="system-bar home-bar" />
    </div>,
    document.body,
  );
}
