import {
  mdiAirplane,
  mdiBrightness5,
  mdiCompassOutline,
  mdiNearMe,
  mdiSignal,
  mdiVibrate,
} from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { useCondition, useUsage, useWallTime } from '../phone/hooks';
import { Glyph } from './Glyph';

/** The simulated phone's time, its connection and what the app is using. */
export function StatusBar({ children }: PropsWithChildren): ReactElement {
  const { time } = useWallTime();
  const online = useCondition('online');
  const gps = useUsage('gpsWatches') > 0;
  const sensors = useUsage('sensorWatches') > 0;
  const awake = useUsage('awake');
  const buzzes = useUsage('buzzes');
  return (
    <section className="status-bar" aria-label="Status bar">
      <time>{time}</time>
      {children}
      <span className="indicators">
        {buzzes > 0 && (
          <span key={buzzes} className="buzz">
            <Glyph path={mdiVibrate} label="Buzzed" />
          </span>
        )}
        {awake && <Glyph path={mdiBrightness5} label="Screen kept awake" />}
        {sensors && <Glyph path={mdiCompassOutline} label="Sensors in use" />}
        {gps && <Glyph path={mdiNearMe} label="GPS in use" />}
        {online ? (
          <Glyph path={mdiSignal} label="Connected" />
        ) : (
          <Glyph path={mdiAirplane} label="Airplane mode" />
        )}
      </span>
    </section>
  );
}
