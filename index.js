// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import App from './App';
import {name as appName} from './app.json';
import {nativeServices} from './native/nativeServices';

function PhoneApp() {
  // Preloading takes the keyboard focus at launch, when the search field may need it.
  return (
    <KeyboardProvider preload={false}>
      <App services={nativeServices} />
    </KeyboardProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
