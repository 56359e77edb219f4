/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import App from '../../App';
import { fetchJson } from './fetchJson';
import { applyPalette, loadFonts } from './look';
import { loadMapAssets } from './map/mapAssets';
import { PreviewMapView } from './map/PreviewMapView';
import { BrowserPhone } from './phone/BrowserPhone';
import { SETUP_PATH, type PreviewSetup } from './setup';
import { OtherTab } from './surrounds/OtherTab';
import { Surrounds } from './surrounds/Surrounds';

/** `/exhibitor/17` is a link. It is used once, so a reload is a plain launch. */
function takeLink(): string | undefined {
  const path = window.location.pathname.slice(1);
  window.history.replaceState(null, '', '/');
  return path || undefined;
}

async function start(): Promise<void> {
  applyPalette();
  // Nothing is left to load on demand, when the browser may be offline.
  const [setup, sqlite] = await Promise.all([
    fetchJson<PreviewSetup>(SETUP_PATH),
    initSqlJs({ locateFile: () => wasmUrl }),
    loadFonts(),
    loadMapAssets(),
  ]);
  const app = createRoot(document.getElementById('app')!);
  const surrounds = createRoot(document.getElementById('surrounds')!);
  const phone = new BrowserPhone(setup, sqlite);
  window.phone = phone;

  app.render(
    <App services={phone.start(takeLink())} MapView={PreviewMapView} />,
  );
  surrounds.render(<Surrounds phone={phone} />);

  await phone.takenByAnotherTab();
  app.unmount();
  surrounds.render(<OtherTab />);
}

start();
