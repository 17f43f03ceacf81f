import { registerRootComponent } from 'expo';
import { App } from './App';
import { nativeAdapters } from './src/adapters';

registerRootComponent(() => <App adapters={nativeAdapters} />);
