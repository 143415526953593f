import { registerRootComponent } from 'expo';
import { startUp } from '@/store/startUp';
import App from './App';

// Storage and fonts are read while React starts.
void startUp();
registerRootComponent(App);
