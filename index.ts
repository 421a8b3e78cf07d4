import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

// A release build fails in scripts/get-release-host.mjs unless this is set to an https address.
const apiBaseUrl: string =
  process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8080';
const platform = createNativePlatform(apiBaseUrl);

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, { platform, onReady: SplashScreen.hide }),
);
