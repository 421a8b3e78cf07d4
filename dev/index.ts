import { registerRootComponent } from 'expo';

import { Preview } from './browser/Preview';

registerRootComponent(Preview);
