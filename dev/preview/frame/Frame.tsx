import {type ReactElement, useEffect, useState} from 'react';

import Logo from '@/assets/logo.svg';

import {clearAppStorage} from '../app/storage';
import {updateDeviceState} from '../deviceStore';
import {DeviceControls} from './DeviceControls';

// frame.css has the same breakpoint.
const phoneWidthQuery = matchMedia('(max-width: 840px)');

export function Frame(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const dataDescription = useDataDescription();

  useEffect(() => {
    const updateSystemBars = (): void =>
      updateDeviceState({hasSystemBars: !phoneWidthQuery.matches});
    updateSystemBars();
    phoneWidthQuery.addEventListener('change', updateSystemBars);
    return () => phoneWidthQuery.removeEventListener('change', updateSystemBars);
  }, []);

  function relaunchApp(): void {
    setLaunchCount(launchCount + 1);
    setIsPanelOpen(false);
  }

  function reinstallApp(): void {
    clearAppStorage();
    updateDeviceState({permission: 'prompt'});
    relaunchApp();
  }

  return (
    <main>
      <header>
        <Logo width={28} height={28} />
        <div>
          <h1>Naranhi preview</h1>
          <p>{dataDescription}</p>
        </div>
        <button aria-expanded={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
          {isPanelOpen ? 'Done' : 'Device'}
        </button>
      </header>
      <iframe key={launchCount} title="Naranhi" src="/app.html" />
      <section className="panel" aria-label="Device" data-open={isPanelOpen}>
        <DeviceControls />
        <footer>
          <button onClick={relaunchApp}>Relaunch</button>
          <button onClick={reinstallApp}>Fresh install</button>
        </footer>
      </section>
    </main>
  );
}

function useDataDescription(): string {
  const [description, setDescription] = useState('');
  useEffect(() => {
    void fetch('/data-description')
      .then(response => response.text())
      .then(setDescription);
  }, []);
  return description;
}
