import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { useField, usePhone } from '../phone/hooks';
import { Glyph } from './Glyph';

/** Delivered notifications. Each stays until it is tapped or dismissed. */
export function Banners(): ReactElement {
  const { notifications } = usePhone();
  const shown = useField(notifications, 'shown');
  return (
    <section className="banners" aria-label="Notifications" aria-live="polite">
      {shown.map((notification) => (
        <div key={notification.id} className="banner">
          <button onClick={() => notifications.tap(notification)}>
            <strong>{notification.title}</strong>
            {notification.body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => notifications.dismiss(notification.id)}
          >
            <Glyph path={mdiClose} />
          </button>
        </div>
      ))}
    </section>
  );
}
