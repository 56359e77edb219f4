import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Panel } from '../panel/Panel';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { PhoneContext, useField } from '../phone/hooks';
import { Banners } from './Banners';
import { Glyph } from './Glyph';
import { StatusBar } from './StatusBar';
import { SystemSheets } from './SystemSheets';

/** The style sheets switch to the phone frame at the same width. */
const FRAMED_WIDTH = 820;

/** Everything on the page that is not the app: the phone's own UI and the panel. */
export function Surrounds({ phone }: { phone: BrowserPhone }): ReactElement {
  const framed = useWindowDimensions().width >= FRAMED_WIDTH;
  const [pulledDown, setPulledDown] = useState(false);
  const foreground = useField(phone.conditions, 'foreground');
  return (
    <PhoneContext value={phone}>
      <StatusBar>
        {!framed && (
          <button
            aria-expanded={pulledDown}
            onClick={() => setPulledDown(!pulledDown)}
          >
            Preview controls
            <Glyph path={pulledDown ? mdiChevronUp : mdiChevronDown} />
          </button>
        )}
      </StatusBar>
      <SystemSheets />
      {!foreground && (
        <section className="cover" aria-label="Lock screen">
          <h2>The phone is locked</h2>
          <button onClick={() => phone.set({ foreground: true })}>
            Unlock
          </button>
        </section>
      )}
      <Banners />
      {(framed || pulledDown) && <Panel />}
    </PhoneContext>
  );
}
