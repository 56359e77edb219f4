/** Testing Library, tied to the React of the latest restart, and its maps. */
export function testScreen() {
  const library = require('@testing-library/react-native/pure');
  const { act } = library;
  const nativeViews = (name) =>
    library.screen.UNSAFE_root.findAll(
      ({ type }) => typeof type === 'string' && name.test(type),
    );

  async function run(action = () => {}, milliseconds = 0) {
    await act(async () => action());
    await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  }

  /** The library mounts a native map only once its frame has a size. */
  function layOutMap() {
    const { MapView } = require('@rnmapbox/maps');
    const [frame] = library.screen.UNSAFE_getByType(MapView).children;
    const layout = { width: 390, height: 600 };
    return run(() => frame.props.onLayout({ nativeEvent: { layout } }));
  }

  function mapEvent(handler, type, payload = {}) {
    const [map] = nativeViews(/^RNMBXMapView$/);
    return run(() => map.props[handler]({ nativeEvent: { type, payload } }));
  }

  return { library, nativeViews, run, layOutMap, mapEvent };
}
