import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { StandaloneMessage } from '../../src/components/StandaloneMessage';
import { device } from './device';

interface Props {
  problems: string[];
}

/** The only screen of a build that lacks its host address or Mapbox token. */
export function MissingConfig({ problems }: Props): ReactElement {
  useEffect(() => device.hideSplash(), []);
  return (
    <>
      <StatusBar barStyle="default" />
      <StandaloneMessage
        icon="cog-outline"
        title="This build is not set up"
        hint={`${problems.join('\n')}\n\nFill in phone.config.json, as docs/phone-build.md describes, then build again.`}
      />
    </>
  );
}
