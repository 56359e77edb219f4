import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { minutesLabel } from '../../domain/time';
import { useReminders } from '../../hooks/useStores';
import { ReminderControls } from './ReminderControls';

/** Shows whether reminders are on, and opens their controls. */
export const ReminderBell = observer(function ReminderBell({
  worded,
}: {
  worded?: boolean;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const { leadMinutes, access } = useReminders();
  const on = leadMinutes !== null && access !== 'denied';
  const Opener = worded ? Button : IconButton;
  return (
    <>
      <Opener
        icon={on ? 'bell-ring' : 'bell-plus-outline'}
        label={
          on ? `Reminder ${minutesLabel(leadMinutes)} before` : 'Remind me'
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="Reminders"
          message="They work with no reception."
          closeLabel="Done"
          onClose={() => setOpen(false)}
        >
          <ReminderControls />
        </Dialog>
      )}
    </>
  );
});
