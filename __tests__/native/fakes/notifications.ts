import { emit, emitter, isIos } from './bridge';

const EVENT = 'app.notifee.notification-event';

export function fakeNotifications() {
  const settings = async () => ({
    authorizationStatus: fake.allowed ? 1 : isIos && !fake.prompts ? -1 : 0,
    ...(isIos ? { ios: {} } : { android: { alarm: fake.exactAlarms ? 1 : 0 } }),
  });
  const shared = {
    ...emitter,
    getNotificationSettings: settings,
    requestPermission() {
      fake.prompts += 1;
      fake.allowed = fake.answer;
      return settings();
    },
    async createTriggerNotification(notification, trigger) {
      fake.waiting.set(notification.id, { notification, trigger });
    },
    getTriggerNotifications: async () => [...fake.waiting.values()],
    async getInitialNotification() {
      const opener = fake.waiting.get(fake.openedBy) ?? null;
      fake.openedBy = null;
      return opener;
    },
  };
  const ios = {
    cancelTriggerNotification: async (id) => fake.waiting.delete(id),
  };
  const android = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: async (channel) => fake.channels.set(channel.id, channel),
    isChannelBlocked: async () => fake.channelBlocked,
    cancelAllNotificationsWithIds: async ([id]) => fake.waiting.delete(id),
    openAlarmPermissionSettings: async () => fake.opened.push('alarms'),
    openNotificationSettings: async () => fake.opened.push('notifications'),
  };
  const fake = {
    allowed: false,
    answer: true,
    prompts: 0,
    exactAlarms: true,
    channelBlocked: false,
    channels: new Map(),
    waiting: new Map(),
    opened: [],
    openedBy: null,
    /** Type 1 is a tap, and 3 a delivery. */
    async announce(id, { type = 1, inFront }) {
      const { notification } = fake.waiting.get(id);
      fake.openedBy = type === 1 ? id : fake.openedBy;
      const event = { type, detail: { notification } };
      if (inFront || isIos) {
        emit(inFront ? EVENT : `${EVENT}-background`, event);
      } else {
        require('react-native').AppRegistry.startHeadlessTask(1, EVENT, event);
      }
    },
    modules: { NotifeeApiModule: { ...shared, ...(isIos ? ios : android) } },
  };
  return fake;
}
