import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Type } from '../../components/Type';
import { useSettings } from '../../hooks/useStores';
import { StackPage } from '../shared/pages';
import { ReminderControls } from '../shared/ReminderControls';

const THEMES = [
  ['light', 'Light'],
  ['dark', 'Dark'],
  ['system', 'Same as phone'],
] as const;

const TEXT_SIZES = [
  [1, 'Standard'],
  [1.2, 'Large'],
  [1.5, 'Larger'],
  [2, 'Largest'],
] as const;

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { values, update } = useSettings();
  return (
    <StackPage scroll title="Settings">
      <Card>
        <Choice
          label="Theme"
          options={THEMES}
          value={values.theme}
          onChange={(theme) => update({ theme })}
        />
        <Type variant="secondary">
          Light is the easiest to read in full sun.
        </Type>
      </Card>
      <Card>
        <Choice<number>
          label="Text size"
          options={TEXT_SIZES}
          value={values.textScale}
          onChange={(textScale) => update({ textScale })}
        />
        <Type variant="secondary">
          This adds to your phone’s own text size.
        </Type>
      </Card>
      <Card>
        <ReminderControls />
      </Card>
    </StackPage>
  );
});
