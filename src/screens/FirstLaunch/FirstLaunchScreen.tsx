import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { EmptyStateProps } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Type } from '../../components/Type';
import {
  useGuideStore,
  useMapPack,
  useStartup,
  useUpdate,
} from '../../hooks/useStores';
import type { StartupFailure } from '../../stores/StartupStore';
import { space } from '../../theme';
import { ProgressBar, type Stage } from './components/ProgressBar';

const FAILURES: Record<StartupFailure, EmptyStateProps> = {
  offline: {
    icon: 'wifi-off',
    title: 'Connect once to download the guide',
    hint: 'After that, it works with no reception.',
  },
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'Connect once to download the guide',
    hint: 'The event’s website didn’t answer. If this Wi-Fi has a sign-in page, sign in first.',
  },
  rejected: {
    icon: 'file-alert-outline',
    title: 'The guide didn’t download properly',
    hint: 'Try again. If it keeps happening, tell the event office.',
  },
  notSaved: {
    icon: 'content-save-alert-outline',
    title: 'Couldn’t save the guide',
    hint: 'The phone may be full. Free some space and try again.',
  },
  mapFailed: {
    icon: 'map-marker-alert-outline',
    title: 'The map didn’t finish downloading',
    hint: 'The guide is saved, so only the map is left. Check your connection and free space.',
  },
};

function stageOf(done: boolean, busy: boolean): Stage {
  if (done) {
    return 'done';
  }
  return busy ? 'running' : 'waiting';
}

export const FirstLaunchScreen = observer(
  function FirstLaunchScreen(): ReactNode {
    const { failure, retry } = useStartup();
    const guide = useGuideStore().current;
    const update = useUpdate();
    const mapPack = useMapPack();
    return (
      <Page
        scroll
        footer={
          failure && (
            <Button kind="main" icon="refresh" label="Retry" onPress={retry} />
          )
        }
      >
        <View style={styles.middle}>
          <BrandMark
            caption={guide?.content.event?.name ?? 'Your field days guide'}
          />
          {failure && (
            <Banner
              {...FAILURES[failure]}
              tone={failure === 'offline' ? 'plain' : 'danger'}
            />
          )}
          <Card>
            <ProgressBar
              label="Exhibitors and schedule"
              stage={stageOf(guide !== null, update.busy)}
              fraction={update.progress}
            />
            <ProgressBar
              label="Offline map"
              stage={stageOf(mapPack.held !== null, mapPack.busy)}
              fraction={mapPack.progress}
            />
          </Card>
          {!failure && (
            <Type centred>
              Keep the app open for this one download. After it, the guide works
              with no reception.
            </Type>
          )}
        </View>
      </Page>
    );
  },
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
