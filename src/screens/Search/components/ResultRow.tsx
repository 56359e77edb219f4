import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Type } from '../../../components/Type';
import { whenLabel } from '../../../domain/schedule/timing';
import type { Entry } from '../../../domain/search/Entry';
import type { Listing } from '../../../domain/search/fields';
import type { Highlighted } from '../../../domain/search/highlight';
import type { Query } from '../../../domain/search/query';
import { PIN_LOOKS } from '../../../map/pinLooks';
import { themedStyles, useTheme } from '../../../theme';
import { wordingOf } from '../wording';

interface Props {
  entry: Entry;
  query: Query;
  onOpen(listing: Listing): void;
}

export function ResultRow({ entry, query, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { cramped } = useTheme();
  const { kind, record } = entry.listing;
  const { name, lines } = wordingOf(entry, query);
  const when = kind === 'activity' ? [[whenLabel(record)]] : [];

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
      label={[name, ...when, ...lines].map((it) => it.join('')).join(', ')}
      title={marked(name)}
      leading={
        !cramped && (
          <IconDisc {...PIN_LOOKS[kind === 'facility' ? record.type : kind]} />
        )
      }
      onPress={() => onOpen(entry.listing)}
    >
      {[...when, ...lines].map((line, index) => (
        <Type key={index} variant="secondary">
          {marked(line)}
        </Type>
      ))}
    </ListRow>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  match: { color: colours.ink, backgroundColor: colours.wheatTop },
}));
