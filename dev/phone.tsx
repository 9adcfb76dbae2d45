// The entry of debug phone builds: the real adapters, and the fake store.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { nativeViews } from '../src/components/native/nativeViews';
import { createNativeServices } from '../src/data/native/createNativeServices';
import { createStoreEntitlements } from '../src/data/native/createStoreEntitlements';
import { createFakeStore } from './services/createFakeStore';

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  ...nativeViews,
  entitlements: createStoreEntitlements(createFakeStore(nativeServices.storage)),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
