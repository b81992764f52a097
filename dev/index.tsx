import { registerRootComponent } from 'expo';

import { DevRoot } from './components/DevRoot';

registerRootComponent(DevRoot);
