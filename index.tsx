import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { limitImageCache } from './src/platform/native/imageCache';
import { reloadOnTimeZoneChange } from './src/platform/native/timeZoneReload';

const services = createNativeServices();
limitImageCache();
reloadOnTimeZoneChange(services.device);
registerRootComponent(() => <App services={services} />);
