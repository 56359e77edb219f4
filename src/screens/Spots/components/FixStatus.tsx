import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { accuracyLabel } from '../../../domain/fix';
import { usePosition } from '../../../hooks/useStores';

/** How good the position that is about to be saved is. */
export const FixStatus = observer(function FixStatus(): ReactNode {
  const { here, quality } = usePosition();
  if (!here) {
    return (
      <Banner
        icon="crosshairs-question"
        title="Finding your position…"
        hint="With no reception this can take a minute. It is quickest under open sky."
      />
    );
  }
  const title = accuracyLabel(here.accuracy);
  return quality === 'good' ? (
    <Banner
      tone="good"
      icon="crosshairs-gps"
      title={title}
      hint="Good enough to find again."
    />
  ) : (
    <Banner
      icon="crosshairs"
      title={title}
      hint="Waiting for a better fix. Step clear of sheds and trees."
    />
  );
});
