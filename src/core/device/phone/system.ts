import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { DeviceSystem } from '../types';

export const system: DeviceSystem = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),

  getDeviceName() {
    if (Platform.OS === 'android') {
      const { Manufacturer, Model } = Platform.constants;
      return Model.startsWith(Manufacturer) ? Model : `${Manufacturer} ${Model}`;
    }
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
