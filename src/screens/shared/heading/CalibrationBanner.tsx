import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import type { CalibrationHint } from '../../../domain/heading/HeadingEstimator';
import { useHeading } from '../../../hooks/useStores';

export const CALIBRATION_WORDS: Record<
  CalibrationHint,
  ComponentProps<typeof Banner>
> = {
  turnAround: {
    icon: 'rotate-360',
    title: 'Turn around once',
    hint: 'One slow circle, phone in hand, calibrates the compass.',
  },
  stepAway: {
    icon: 'magnet-on',
    title: 'Step away from machinery',
    hint: 'Steel or a magnet is pulling the arrow off. Once clear, turn a full circle.',
  },
};

interface Props {
  /** Leaves out the explanation, where room is short. */
  brief?: boolean;
  /** For a screen that does its own announcing. */
  silent?: boolean;
}

/** Says what to do while the heading is in doubt; nothing otherwise. */
export const CalibrationBanner = observer(function CalibrationBanner({
  brief,
  silent,
}: Props): ReactNode {
  const { hint } = useHeading();
  if (!hint) {
    return null;
  }
  const words = CALIBRATION_WORDS[hint];
  return (
    <Banner
      {...words}
      hint={brief ? undefined : words.hint}
      aria-live={silent ? 'off' : 'polite'}
    />
  );
});
