import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { reloadOnTimeZoneChange } from './src/platform/native/clock';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices();
reloadOnTimeZoneChange(services.device);
registerRootComponent(() => <App services={services} />);
