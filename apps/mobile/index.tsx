import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
