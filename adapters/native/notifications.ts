import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { MARK } from '../../src/assets/brand/mark';
import type {
  LocalNotification,
  NotificationAccess,
  Notifications,
} from '../../src/services/notifications';
import type { IncomingLinks } from '../../src/services/system';

const isIos = Platform.OS === 'ios';

const CHANNEL = {
  id: 'reminders',
  name: 'Session reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** The library shows Android's titles and bodies as HTML. */
function asShown(text: string): string {
  return isIos ? text : text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function toNative(reminder: LocalNotification): Notification {
  return {
    id: reminder.id,
    title: asShown(reminder.title),
    body: asShown(reminder.body),
    // Text is the one kind of data that both platforms hand back unchanged.
    data: { reminder: JSON.stringify(reminder) },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_reminder',
      color: MARK.ground,
      // Android 7 has no channels.
      importance: CHANNEL.importance,
      sound: CHANNEL.sound,
    },
  };
}

function fromNative(notification?: Notification): LocalNotification | null {
  const reminder = notification?.data?.reminder;
  return typeof reminder === 'string' ? JSON.parse(reminder) : null;
}

async function accessOf({
  authorizationStatus,
  android,
}: NotificationSettings): Promise<NotificationAccess> {
  const allowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  if (!allowed || (await notifee.isChannelBlocked(CHANNEL.id))) {
    return 'denied';
  }
  const late = android.alarm === AndroidNotificationSetting.DISABLED;
  return late ? 'inexact' : 'granted';
}

function listenForTaps(): IncomingLinks {
  const listeners = new Set<(path: string) => void>();
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    const tapped = type === EventType.PRESS && fromNative(detail.notification);
    if (tapped && listeners.size > 0) {
      listeners.forEach((listener) => listener(tapped.path));
      // The library also keeps each tap as the launching one, until it is read.
      await notifee.getInitialNotification();
    }
  };
  // A tap on the lock screen comes before the app does: a background event.
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  return {
    async initial() {
      const opener = await notifee.getInitialNotification();
      return fromNative(opener?.notification)?.path ?? null;
    },
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createNotifications(): Notifications {
  return {
    // iOS keeps 64. Android throws at 500 alarms, counting other libraries'.
    limit: isIos ? 64 : 400,
    taps: listenForTaps(),
    check: () => notifee.getNotificationSettings().then(accessOf),
    request: () =>
      notifee
        .requestPermission({ badge: false, carPlay: false })
        .then(accessOf),
    async pending() {
      const waiting = await notifee.getTriggerNotifications();
      return waiting.flatMap((it) => fromNative(it.notification) ?? []);
    },
    async schedule(reminder) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(toNative(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
      });
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    openSettings(access) {
      if (isIos) {
        return Linking.openSettings();
      }
      return access === 'inexact'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },
  };
}
