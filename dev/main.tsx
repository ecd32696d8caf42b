import {renderPage} from '../web/renderPage';
import {PhonePreview} from './preview/PhonePreview';

renderPage(<PhonePreview />);
