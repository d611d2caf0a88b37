import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { createDemoBackend } from './dev/demo/create-demo-backend';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/create-native-adapters';
import { createAppServices } from './src/services/app-services';

const services = createAppServices({ platformAdapters: createNativeAdapters(), createDemoBackend });
services.push.registerBackgroundHandlers();

// The name matches `moduleName` in AppDelegate.swift and MainActivity.kt.
AppRegistry.registerComponent('Pennant', () => () => createElement(App, { services }));
