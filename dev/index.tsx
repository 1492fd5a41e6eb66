import { App } from '@/App';
import { registerRootComponent } from 'expo';

import { localAdSlot } from './localAdSlot';

const DevApp = () => <App adSlot={localAdSlot} />;

registerRootComponent(DevApp);
