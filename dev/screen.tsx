import App from '../App';
import {renderPage} from '../web/renderPage';
import {createStandInServices} from './standIns/createStandInServices';
import {simulateTextSize} from './standIns/simulateTextSize';
import {getSwitches} from './standIns/switchStore';
import {SystemBars} from './standIns/SystemBars';

const services = createStandInServices();

const textScale = Number(getSwitches().textSize) / 100;
if (textScale !== 1) {
  simulateTextSize(textScale);
}

// In a browser, the navigator takes its first screen from the page's path.
const path = new URLSearchParams(window.location.search).get('path');
window.history.replaceState(null, '', path ?? '/');

renderPage(
  <>
    <App services={services} />
    <SystemBars clock={services.clock} />
  </>,
);
