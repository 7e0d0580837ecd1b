import BatteryIcon from 'lucide-static/icons/battery-full.svg';
import AirplaneIcon from 'lucide-static/icons/plane.svg';
import WifiIcon from 'lucide-static/icons/wifi.svg';
import type {ReactElement} from 'react';

import {useDeviceState} from '../deviceStore';

export function SystemBars(): ReactElement | null {
  const {hasSystemBars, connectivity} = useDeviceState();
  if (!hasSystemBars) return null;

  const NetworkIcon = connectivity === 'online' ? WifiIcon : AirplaneIcon;
  return (
    <div aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <NetworkIcon width={18} height={18} />
        <BatteryIcon width={24} height={24} />
      </div>
      <div className="home-bar" />
    </div>
  );
}
