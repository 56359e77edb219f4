import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { useReminders } from '../../hooks/useStores';

const LEADS = [
  [null, 'Off'],
  [5, '5 min'],
  [10, '10 min'],
  [15, '15 min'],
  [30, '30 min'],
  [60, '1 hour'],
] as const;

const TROUBLE = {
  denied: {
    tone: 'danger',
    title: 'Notifications are off for Headland',
    hint: 'Reminders can’t appear until you allow notifications. Your stars are kept.',
  },
  inexact: {
    title: 'Reminders may come late',
    hint: 'Allow Headland to set alarms, and they will come on time.',
  },
} as const;

/** Opts in to reminders by choosing how early, and explains any refusal. */
export const ReminderControls = observer(
  function ReminderControls(): ReactNode {
    const { leadMinutes, access, failed, choose, openSettings } =
      useReminders();
    const on = leadMinutes !== null;
    return (
      <>
        <Choice<number | null>
          label="Remind me before each starred session"
          options={LEADS}
          value={leadMinutes}
          onChange={choose}
        />
        {on && access !== 'granted' && (
          <Banner icon="bell-off-outline" {...TROUBLE[access]}>
            <Button
              icon="cog-outline"
              label="Open settings"
              onPress={openSettings}
            />
          </Banner>
        )}
        {on && failed && (
          <Banner
            tone="danger"
            icon="bell-alert-outline"
            title="Couldn’t set every reminder"
            hint="Headland will try again when you next open it."
          />
        )}
      </>
    );
  },
);
