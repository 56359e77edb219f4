import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { usePosition } from '../../../hooks/useStores';
import { LocationHelp } from '../../shared/LocationHelp';
import { SheetBody } from './SheetBody';

/** Why the location button has no dot to show yet. */
export const LocationNotice = observer(function LocationNotice(): ReactNode {
  return usePosition().allowed ? (
    <SheetBody
      title="Finding your position"
      detail="Without reception this can take a minute. It is quickest out in the open."
    />
  ) : (
    <SheetBody title="Your position">
      <LocationHelp />
    </SheetBody>
  );
});
