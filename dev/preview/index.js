import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { previewAdapters } from '../standIns';
import './coveredScreens.css';

registerRootComponent(() => <App adapters={previewAdapters} />);
