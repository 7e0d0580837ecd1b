import type {ReactElement} from 'react';

import {updateDeviceState, useDeviceState} from '../deviceStore';
import {Choice} from './Choice';
import {PositionControl} from './PositionControl';

export function DeviceControls(): ReactElement {
  const device = useDeviceState();
  return (
    <>
      <PositionControl
        position={device.position}
        onChange={position => updateDeviceState({position})}
      />
      <Choice
        label="Location permission"
        options={[
          ['granted', 'Granted'],
          ['prompt', 'Ask'],
          ['denied', 'Denied'],
          ['blocked', 'Blocked'],
          ['disabled', 'GPS off'],
        ]}
        value={device.permission}
        onChange={permission => updateDeviceState({permission})}
      />
      <Choice
        label="GPS fix"
        options={[
          ['precise', 'Precise'],
          ['approximate', 'Approximate'],
          ['timeout', 'Times out'],
          ['unavailable', 'Fails'],
        ]}
        value={device.gpsFix}
        onChange={gpsFix => updateDeviceState({gpsFix})}
      />
      <Choice
        label="Connectivity"
        options={[
          ['online', 'Online'],
          ['offline', 'Airplane mode'],
        ]}
        value={device.connectivity}
        onChange={connectivity => updateDeviceState({connectivity})}
      />
      <Choice
        label="KakaoTalk"
        options={[
          ['installed', 'Installed'],
          ['missing', 'Not installed'],
          ['failing', 'Fails'],
        ]}
        value={device.messenger}
        onChange={messenger => updateDeviceState({messenger})}
      />
      <Choice
        label="Server"
        options={[
          ['real', 'Real API'],
          ['fixed', 'Fixed JSON'],
          ['empty', 'Empty lists'],
          ['failing', 'Fails'],
        ]}
        value={device.server}
        onChange={server => updateDeviceState({server})}
      />
      <Choice
        label="Response delay"
        options={[
          [0, 'None'],
          [2000, '2 seconds'],
          [15_000, 'Times out'],
        ]}
        value={device.responseDelayMs}
        onChange={responseDelayMs => updateDeviceState({responseDelayMs})}
      />
      <Choice
        label="Text size"
        options={[
          [1, '100%'],
          [1.5, '150%'],
          [2, '200%'],
        ]}
        value={device.fontScale}
        onChange={fontScale => updateDeviceState({fontScale})}
      />
    </>
  );
}
