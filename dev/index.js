import { AppRegistry, DevSettings, Platform } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { phoneServices } from '../src/core/device/phone';
import { emitSampleAlert, fakePushService } from './device/fakePushService';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const EMULATOR_API_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:8080`;

const services = { ...phoneServices, push: fakePushService };
DevSettings.addMenuItem('Send a sample price alert', emitSampleAlert);

/** @param {{ apiUrl: string }} props `apiUrl` is empty when `STERNA_API_URL` was not set. */
function Root({ apiUrl }) {
  return <App services={services} apiUrl={apiUrl || EMULATOR_API_URL} />;
}

AppRegistry.registerComponent(appName, () => Root);
