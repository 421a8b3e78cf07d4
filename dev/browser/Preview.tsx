import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { View } from 'react-native';

import { App } from '../../src/App';
import { useDirection } from '../../src/hooks/useLayout';
import { emulateFontScale, emulateStartAlignment } from './phoneEmulation';
import { createBrowserPlatform } from './platform';

const parameters = new URLSearchParams(location.search);
const platform = createBrowserPlatform(
  `http://127.0.0.1:${Number(parameters.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT ?? 8080)}`,
);
emulateStartAlignment();
emulateFontScale(Number(parameters.get('fontScale') ?? 1));

/** The app in a browser, on stand-ins for the phone. */
export function Preview() {
  const [isIconFontLoaded] = useFonts({ MaterialDesignIcons: iconFont });
  const direction = useDirection();
  useEffect(() => {
    document.documentElement.dir = direction;
  }, [direction]);

  // react-native-web resolves start and end from a `dir` prop, which React Native's types lack.
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {isIconFontLoaded && <App platform={platform} />}
    </View>
  );
}
