import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const apiBaseUrl: string =
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';
const platform = createNativePlatform(apiBaseUrl);

registerRootComponent(() => createElement(App, { platform }));
