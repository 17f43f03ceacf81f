import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { previewAdapters } from '../standIns';
import './deviceStyles.css';

registerRootComponent(() => <App adapters={previewAdapters} />);
