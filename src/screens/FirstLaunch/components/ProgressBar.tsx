import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Type } from '../../../components/Type';
import { space, themedStyles, useTheme } from '../../../theme';

export type Stage = 'waiting' | 'running' | 'done';

interface Props {
  label: string;
  stage: Stage;
  /** While running; null when the total is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, stage, fraction }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const share = { waiting: 0, running: fraction, done: 1 }[stage];
  const percent = share === null ? undefined : Math.round(share * 100);
  const status = {
    waiting: 'Waiting',
    running: percent === undefined ? 'Downloading…' : `${percent}%`,
    done: 'Done',
  }[stage];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={status}
      style={styles.progress}
    >
      <View style={styles.words}>
        <Type variant="strong" style={styles.label}>
          {label}
        </Type>
        {percent === undefined && (
          <ActivityIndicator aria-hidden color={colours.gumDeep} />
        )}
        <Type
          variant="label"
          colour={stage === 'done' ? 'good' : 'inkMuted'}
          style={styles.status}
        >
          {status}
        </Type>
      </View>
      <View style={[styles.track, percent === undefined && styles.unknown]}>
        <View
          style={[
            styles.fill,
            stage === 'done' && styles.done,
            { width: `${percent ?? 0}%` },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  progress: { gap: space.sm, paddingVertical: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  status: { fontVariant: ['tabular-nums'] },
  track: {
    height: 14,
    overflow: 'hidden',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.ground,
  },
  unknown: { backgroundColor: colours.wheatTop },
  fill: { height: '100%', backgroundColor: colours.action },
  done: { backgroundColor: colours.gumDeep },
}));
