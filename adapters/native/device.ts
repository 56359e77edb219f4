import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Share, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../../src/services/system';

export const device: Device = {
  async shareText(title, message) {
    // An email's subject is `title` on Android and `subject` on iOS.
    await Share.share({ title, message }, { subject: title });
  },
  async openAddress(address) {
    await Linking.openURL(address);
  },
  buzz: () => Vibration.vibrate(),
  keepAwake: (on) => (on ? activateKeepAwake() : deactivateKeepAwake()),
  hideSplash() {
    BootSplash.hide({ fade: true });
  },
};
