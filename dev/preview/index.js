import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { previewAdapters } from '../standIns';

registerRootComponent(() => <App adapters={previewAdapters} />);
