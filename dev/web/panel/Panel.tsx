import {
  mdiCellphone,
  mdiClockOutline,
  mdiCompassOutline,
  mdiServerOutline,
  mdiWalk,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { fetchJson } from '../fetchJson';
import { usePhone } from '../phone/hooks';
import { ClockControls } from './ClockControls';
import { Group, Slider, Switch } from './controls';
import { HostControls } from './HostControls';
import { Permissions } from './Permissions';
import { VisitorControls } from './VisitorControls';

function restart(): void {
  window.location.reload();
}

function restartAfter(change: () => void): void {
  change();
  restart();
}

export function Panel(): ReactElement {
  const phone = usePhone();
  const reset = (): Promise<void> =>
    Promise.allSettled([
      phone.erase(),
      fetchJson(`${phone.setup.hostUrl}/dev/reset`, 'POST'),
    ]).then(restart);
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h2>Preview</h2>
        <button onClick={restart}>Restart app</button>
        <button onClick={reset}>Reset app</button>
      </header>
      <div className="column">
        <Group title="Phone" icon={mdiCellphone}>
          <Switch label="Offline" name="online" inverted />
          <Permissions />
          <Switch label="Locked" name="foreground" inverted />
          <Switch label="Storage full" name="diskFull" />
          <Switch
            label="Database will not open"
            name="databaseOpens"
            inverted
          />
        </Group>
        <Group title="Clock" icon={mdiClockOutline}>
          <ClockControls />
        </Group>
        <Group title="Event host" icon={mdiServerOutline}>
          <HostControls />
          <Switch label="Map pack fails" name="mapPackFails" />
        </Group>
      </div>
      <div className="column">
        <Group title="Visitor" icon={mdiWalk}>
          <VisitorControls />
        </Group>
        <Group title="Sensors" icon={mdiCompassOutline}>
          <Slider
            label="GPS accuracy"
            name="accuracy"
            min={3}
            max={100}
            unit=" m"
          />
          <Switch label="No GPS signal" name="gpsSignal" inverted />
          <Switch label="Magnetic disturbance" name="disturbed" />
          <Switch
            label="No gyroscope"
            name="hasGyroscope"
            inverted
            through={phone.inSettings}
          />
          <Switch
            label="No compass"
            name="hasMagnetometer"
            inverted
            through={phone.inSettings}
          />
          <Switch
            label="iPhone-like bias (restarts the app)"
            name="rawSensors"
            through={restartAfter}
          />
        </Group>
      </div>
    </aside>
  );
}
