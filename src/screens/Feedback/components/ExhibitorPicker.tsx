import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SiteTag } from '../../../components/SiteTag';
import { Type } from '../../../components/Type';
import type { Exhibitor } from '../../../domain/bundle/schema';
import { useGuide, useSearch } from '../../../hooks/useStores';
import { space } from '../../../theme';

interface Props {
  value: string | null;
  onChange(exhibitorId: string | null): void;
}

const MOST_SUGGESTIONS = 5;

export const ExhibitorPicker = observer(function ExhibitorPicker({
  value,
  onChange,
}: Props): ReactNode {
  const guide = useGuide();
  const search = useSearch();
  const [typed, setTyped] = useState('');
  const chosen = value && guide.exhibitor(value);

  function option(
    { id, name, siteNumber }: Exhibitor,
    verb: string,
    icon: IconName,
  ): ReactNode {
    return (
      <ListRow
        key={id}
        label={`${verb} ${name}, ${siteNumber}`}
        title={name}
        leading={<SiteTag inList siteNumber={siteNumber} />}
        trailing={<Icon name={icon} />}
        onPress={() => onChange(chosen ? null : id)}
      />
    );
  }

  if (chosen) {
    return (
      <View style={styles.picker}>
        <Type variant="strong">Which exhibitor?</Type>
        <Card rows>{option(chosen, 'Change from', 'pencil-outline')}</Card>
      </View>
    );
  }
  const searching = typed.trim().length >= 2;
  const found = searching
    ? search.findExhibitors(typed).slice(0, MOST_SUGGESTIONS)
    : [];
  return (
    <View style={styles.picker}>
      <Field
        label="Which exhibitor?"
        placeholder="Name or site number"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        hint="Choose an exhibitor from the matches"
        error={
          searching && found.length === 0
            ? 'No exhibitor matches that'
            : undefined
        }
      />
      {found.length > 0 && (
        <Card rows>{found.map((it) => option(it, 'Choose', 'plus'))}</Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ picker: { gap: space.xs } });
