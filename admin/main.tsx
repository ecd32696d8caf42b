import {createWebServices} from '../web/createWebServices';
import {renderPage} from '../web/renderPage';
import {BackOffice} from './BackOffice';

renderPage(<BackOffice services={createWebServices()} />);
