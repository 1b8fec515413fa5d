import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { preloadArt } from './preloadArt';
import './preview.css';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://${window.location.hostname}:8000`,
});

preloadArt();
registerRootComponent(() => <App services={services} />);
