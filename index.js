import 'react-native-get-random-values';
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeViews } from './src/components/native/nativeViews';
import { createNativeServices } from './src/data/native/createNativeServices';

const services = { ...createNativeServices(), ...nativeViews };

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
