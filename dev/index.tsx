import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { localAdSlot } from './localAdSlot';

const DevApp = () => <App adSlot={localAdSlot} />;

registerRootComponent(DevApp);
