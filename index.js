// Comes first: uuid needs the `crypto` that it defines.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { checkConfig, readConfigFile } from './adapters/native/config';
import { MapboxView } from './adapters/native/mapbox/MapboxView';
import { MissingConfig } from './adapters/native/MissingConfig';
import { createServices } from './adapters/native/services';
import App from './App';
import { name } from './app.json';

const { config, problems } = checkConfig(readConfigFile(), __DEV__);
// Made before any screen, because Android also starts this file with none, to
// report on a reminder.
const services = config && createServices(config);

function Headland() {
  return services ? (
    <App services={services} MapView={MapboxView} />
  ) : (
    <MissingConfig problems={problems} />
  );
}

AppRegistry.registerComponent(name, () => Headland);
