import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { Conditions } from '../../dev/standins/conditions';
import type {
  HostClients,
  LaunchCause,
} from '../../dev/standins/SimulatedPhone';
import type { MapViewProps } from '../../src/map/mapView';
import { MapRecorder } from './MapRecorder';
import { createPhone, type PhoneOptions } from './phone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
/** Work and rendering can each cause the other, so settling takes a few turns. */
const SETTLING_TURNS = 4;
const FRAME = 16;
/** Animations and toasts are over by then, and an endless one costs per frame. */
const LONGEST_UI_WAIT = 10_000;

interface AppOptions extends PhoneOptions {
  /** Clients to use in place of the host in memory, such as the real ones. */
  clients?: HostClients;
}

type Name = string | RegExp;

/** The one control in front with this label or, failing that, this text. */
function control(name: Name) {
  return screen.queryByLabelText(name) ?? screen.getByText(name);
}

/** The real app on an empty simulated phone, not yet started. */
export async function installApp({ clients, ...options }: AppOptions = {}) {
  const { phone, host } = await createPhone(options);
  const maps = new MapRecorder();
  let unmount = () => {};
  // The UI libraries' own timers. The app's are on the phone's clock.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  async function pass(milliseconds: number) {
    await act(async () => {
      jest.advanceTimersByTime(Math.min(milliseconds + FRAME, LONGEST_UI_WAIT));
      await phone.clock.advance(milliseconds);
    });
  }

  /** Does something, then lets the app finish all that takes no time. */
  async function run(action: () => unknown) {
    await act(async () => {
      await action();
    });
    for (let turn = 0; turn < SETTLING_TURNS; turn += 1) {
      await pass(0);
    }
  }

  /** Starts the app on whatever is stored, killing it first if it is running. */
  async function restart(cause?: LaunchCause) {
    phone.kill();
    unmount();
    const services = phone.launch(clients ?? host, cause);
    ({ unmount } = render(
      <App services={services} MapView={maps.View} initialMetrics={METRICS} />,
    ));
    await run(() => {});
  }

  return {
    phone,
    host,
    maps,
    run,
    restart,
    /** The props of the map that is in front. */
    map: (): MapViewProps => screen.getByTestId('map').props.map,
    set: (change: Partial<Conditions>) => run(() => phone.set(change)),
    tap: (name: Name) => run(() => fireEvent.press(control(name))),
    type: (label: Name, text: string) =>
      run(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    async advance(milliseconds: number) {
      await pass(milliseconds);
      await run(() => {});
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof installApp>>;

/** Installs and starts the app. Online, that ends on the Exhibitors tab. */
export async function launchApp(options?: AppOptions) {
  const app = await installApp(options);
  await app.restart();
  return app;
}
