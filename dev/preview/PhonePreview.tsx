import {useRef, useState} from 'react';
import {createWebStorage} from '../../web/webStorage';
import {
  buildScreenUrl,
  DEVICES,
  parseSwitches,
  STORAGE_KEY_PREFIX,
  type Switches,
  type SwitchName,
} from '../switches';
import {DeviceOutput} from './DeviceOutput';
import {SwitchFields} from './SwitchFields';
import './preview.css';

/** The app reads these switches only when it starts. */
const START_UP_SWITCHES: SwitchName[] = ['language', 'textSize'];

const storage = createWebStorage(STORAGE_KEY_PREFIX);

/** The app runs in an iframe, so that its window has the size of the phone's screen. */
export function PhonePreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [switches, setSwitches] = useState(() =>
    parseSwitches(window.location.search),
  );
  const [launch, setLaunch] = useState({
    count: 0,
    url: buildScreenUrl(switches),
  });
  const {width, height} = DEVICES[switches.device];

  function restartApp(launchSwitches: Switches) {
    setLaunch({count: launch.count + 1, url: buildScreenUrl(launchSwitches)});
  }

  async function reinstallApp() {
    await Promise.all(
      Object.keys(await storage.getEntries()).map(storage.removeItem),
    );
    restartApp(switches);
  }

  async function changeSwitch(name: SwitchName, value: string) {
    const nextSwitches = {...switches, [name]: value};
    setSwitches(nextSwitches);
    window.history.replaceState(
      null,
      '',
      `?${new URLSearchParams(nextSwitches)}`,
    );
    frameRef.current?.contentWindow?.postMessage({switches: nextSwitches});
    if (name === 'language') {
      // The stored language would override the device's.
      await storage.removeItem('settings/current');
    }
    if (START_UP_SWITCHES.includes(name)) {
      restartApp(nextSwitches);
    }
  }

  return (
    <main className="preview">
      <iframe
        key={launch.count}
        ref={frameRef}
        title="Phone screen"
        src={launch.url}
        width={width}
        height={height}
        data-device={switches.device}
        style={{colorScheme: switches.theme}}
      />
      <aside>
        <h1>Phone preview</h1>
        <SwitchFields switches={switches} onChange={changeSwitch} />
        <button onClick={() => restartApp(switches)}>Restart the app</button>
        <button onClick={reinstallApp}>Reinstall the app</button>
        <DeviceOutput />
      </aside>
    </main>
  );
}
