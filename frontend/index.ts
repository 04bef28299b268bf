import { registerRootComponent } from 'expo';
import App from './App';
import { startServices } from './src/services/start';

// Android also runs this file with no screen, to deliver a position or a push.
startServices();
registerRootComponent(App);
