import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Type } from '../../../components/Type';
import { space, themedStyles } from '../../../theme';

export type Stage = 'waiting' | 'running' | 'done';

interface Props {
  label: string;
  stage: Stage;
  /** While running; null when the total is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, stage, fraction }: Props): ReactNode {
  const styles = useStyles();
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
        <Type variant="strong">{label}</Type>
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

const useStyles = themedStyles(({ colours, cramped }) => ({
  progress: { gap: space.sm, paddingVertical: space.xs },
  words: {
    flexDirection: cramped ? 'column' : 'row',
    justifyContent: 'space-between',
  },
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
