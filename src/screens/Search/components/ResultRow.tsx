import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Type } from '../../../components/Type';
import type { Activity } from '../../../domain/bundle/schema';
import { whenLabel } from '../../../domain/schedule/timing';
import type { Entry } from '../../../domain/search/Entry';
import type { Listing } from '../../../domain/search/fields';
import type { Highlighted } from '../../../domain/search/highlight';
import type { Query } from '../../../domain/search/query';
import { spoken } from '../../../domain/text';
import {
  STATE_WORDS,
  useActivityState,
  type ShownState,
} from '../../../hooks/useActivityState';
import { PIN_LOOKS } from '../../../map/pinLooks';
import { themedStyles, useTheme } from '../../../theme';
import { StateBadge } from '../../shared/StateBadge';
import { wordingOf } from '../wording';

interface Props {
  entry: Entry;
  query: Query;
  onOpen(listing: Listing): void;
}

function Row({
  entry,
  query,
  onOpen,
  state,
}: Props & { state?: ShownState }): ReactNode {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { kind, record } = entry.listing;
  const { name, lines } = wordingOf(entry, query);
  const when = kind === 'activity' ? whenLabel(record) : '';
  const look = PIN_LOOKS[kind === 'facility' ? record.type : kind];

  const marked = (pieces: Highlighted): ReactNode =>
    pieces.map((piece, index) =>
      index % 2 ? (
        <Text key={index} style={styles.match}>
          {piece}
        </Text>
      ) : (
        piece
      ),
    );

  return (
    <ListRow
      label={spoken(
        name.join(''),
        when,
        ...lines.map((line) => line.join('')),
        state && STATE_WORDS[state],
      )}
      title={marked(name)}
      detail={when}
      leading={!cramped && <IconDisc {...look} />}
      onPress={() => onOpen(entry.listing)}
    >
      {lines.map((line, index) => (
        <Type key={index} variant="secondary">
          {marked(line)}
        </Type>
      ))}
      {state && <StateBadge state={state} />}
    </ListRow>
  );
}

const TimedRow = observer(function TimedRow({
  activity,
  ...row
}: Props & { activity: Activity }): ReactNode {
  return <Row {...row} state={useActivityState(activity)} />;
});

export function ResultRow(props: Props): ReactNode {
  const { kind, record } = props.entry.listing;
  return kind === 'activity' ? (
    <TimedRow {...props} activity={record} />
  ) : (
    <Row {...props} />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  match: { color: colours.ink, backgroundColor: colours.wheatTop },
}));
