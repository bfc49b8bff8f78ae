import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { reloadOnTimeZoneChange } from './src/platform/native/timeZoneReload';

const services = createNativeServices();
reloadOnTimeZoneChange(services.device);
registerRootComponent(() => <App services={services} />);
