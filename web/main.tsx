import App from '../App';
import {createWebServices} from './createWebServices';
import {registerServiceWorker} from './registerServiceWorker';
import {renderPage} from './renderPage';

renderPage(<App services={createWebServices()} />);

if (!__DEV__) {
  registerServiceWorker();
}
