import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { phoneServices } from './src/core/device/phone';

/** @param {{ apiUrl: string }} props The native project passes `STERNA_API_URL` as `apiUrl`. */
function Root({ apiUrl }) {
  return <App services={phoneServices} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
