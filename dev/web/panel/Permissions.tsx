import type { ReactElement } from 'react';
import type { Conditions } from '../../standins/conditions';
import { useCondition, usePhone } from '../phone/hooks';
import { Choice } from './controls';

const UNASKED = {
  willAllow: 'Grant when asked',
  willRefuse: 'Deny when asked',
};
const LOCATION = {
  ...UNASKED,
  granted: 'Granted',
  blocked: 'Denied',
  approximate: 'Approximate only',
  servicesOff: 'Services off',
};
const NOTIFICATIONS = {
  ...UNASKED,
  granted: 'Granted',
  inexact: 'No exact alarms',
};

function locationFor(choice: keyof typeof LOCATION): Partial<Conditions> {
  switch (choice) {
    case 'willAllow':
      return { locationAccess: 'denied', locationAnswer: 'granted' };
    case 'willRefuse':
      return { locationAccess: 'denied', locationAnswer: 'blocked' };
    default:
      return { locationAccess: choice };
  }
}

function notificationsFor(
  choice: keyof typeof NOTIFICATIONS,
): Partial<Conditions> {
  switch (choice) {
    case 'willAllow':
      return { notificationAccess: 'denied', notificationAnswer: 'granted' };
    case 'willRefuse':
      return { notificationAccess: 'denied', notificationAnswer: 'denied' };
    default:
      return { notificationAccess: choice };
  }
}

function unasked(answer: string): keyof typeof UNASKED {
  return answer === 'granted' ? 'willAllow' : 'willRefuse';
}

export function Permissions(): ReactElement {
  const phone = usePhone();
  const location = useCondition('locationAccess');
  const locationAnswer = useCondition('locationAnswer');
  const notifications = useCondition('notificationAccess');
  const notificationAnswer = useCondition('notificationAnswer');
  const change = (conditions: Partial<Conditions>): void =>
    phone.inSettings(() => phone.set(conditions));
  return (
    <>
      <Choice
        label="Location"
        choices={LOCATION}
        value={location === 'denied' ? unasked(locationAnswer) : location}
        onChange={(choice) => change(locationFor(choice))}
      />
      <Choice
        label="Notifications"
        choices={NOTIFICATIONS}
        value={
          notifications === 'denied'
            ? unasked(notificationAnswer)
            : notifications
        }
        onChange={(choice) => change(notificationsFor(choice))}
      />
    </>
  );
}
