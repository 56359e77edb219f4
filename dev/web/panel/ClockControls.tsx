import type { ReactElement } from 'react';
import { MINUTE, dateLabel, minutesLabel } from '../../../src/domain/time';
import { usePhone, useWallTime } from '../phone/hooks';
import { Choice } from './controls';

const STEPS_IN_MINUTES = [-60, 1, 5, 15, 60];

export function ClockControls(): ReactElement {
  const phone = usePhone();
  const { date, time } = useWallTime();
  const dates = [...phone.setup.eventDays.map((day) => day.date), date].sort();
  const move = (minutes: number): void =>
    phone.inSettings(() =>
      phone.clock.setTo(phone.clock.now() + minutes * MINUTE),
    );
  return (
    <>
      <Choice
        label="Day"
        choices={Object.fromEntries(dates.map((day) => [day, dateLabel(day)]))}
        value={date}
        onChange={(day) => phone.setClock(day, time)}
      />
      <label className="row">
        Time at the event
        <input
          type="time"
          value={time}
          onChange={({ target }) => phone.setClock(date, target.value || time)}
        />
      </label>
      <div className="buttons">
        {STEPS_IN_MINUTES.map((step) => (
          <button key={step} onClick={() => move(step)}>
            {`${step < 0 ? '−' : '+'}${minutesLabel(Math.abs(step))}`}
          </button>
        ))}
      </div>
    </>
  );
}
