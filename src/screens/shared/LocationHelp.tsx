import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { usePosition } from '../../hooks/useStores';
import type { LocationAccess } from '../../services/location';

const ALLOW = 'Allow location to get directions';

const WORDS: Record<Exclude<LocationAccess, 'granted'>, [string, string]> = {
  denied: [
    ALLOW,
    'GPS works without reception, and your position stays on this phone.',
  ],
  blocked: [
    ALLOW,
    'In Settings, check that location is on, and allowed for Headland.',
  ],
  approximate: [
    'Allow precise location to get directions',
    'An approximate position can be kilometres out.',
  ],
  servicesOff: [
    'Turn on location to get directions',
    'Location is switched off for the whole phone.',
  ],
};

interface Props {
  /** Takes the place of the usual first line. */
  title?: string;
}

/** Says why there is no location and opens the settings; nothing once allowed. */
export const LocationHelp = observer(function LocationHelp({
  title,
}: Props): ReactNode {
  const { access, asking, openSettings } = usePosition();
  if (access === 'granted' || asking) {
    return null;
  }
  const [advice, reason] = WORDS[access];
  return (
    <Banner
      icon="crosshairs-off"
      title={title ?? advice}
      hint={title ? advice : reason}
    >
      <Button icon="cog-outline" label="Open settings" onPress={openSettings} />
    </Banner>
  );
});
