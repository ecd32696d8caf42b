import App from '../App';
import {createWebServices} from './createWebServices';
import {renderPage} from './renderPage';

renderPage(<App services={createWebServices()} />);
