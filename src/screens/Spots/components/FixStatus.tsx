import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { accuracyLabel } from '../../../domain/fix';
import type { Fix } from '../../../domain/geo';

interface Props {
  fix: Fix | null;
  good: boolean;
}

/** How good the position that is about to be saved is. */
export function FixStatus({ fix, good }: Props): ReactNode {
  if (!fix) {
    return (
      <Banner
        icon="crosshairs-question"
        title="Finding your position…"
        hint="With no reception this can take a minute. It is quickest under open sky."
      />
    );
  }
  const title = accuracyLabel(fix.accuracy);
  return good ? (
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
}
