import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipCloud } from '../../../components/Chip';
import { Type } from '../../../components/Type';
import { useSearch } from '../../../hooks/useStores';
import { space } from '../../../theme';
import { FacilityTiles } from './FacilityTiles';

interface Props {
  onChooseText(text: string): void;
}

/** What is offered before anything is typed. */
export const Suggestions = observer(function Suggestions({
  onChooseText,
}: Props): ReactNode {
  const search = useSearch();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    >
      <Type variant="heading" role="heading">
        Near me
      </Type>
      <FacilityTiles />
      {search.recent.length > 0 && (
        <View>
          <View style={styles.headingLine}>
            <Type variant="heading" role="heading" style={styles.heading}>
              Recent searches
            </Type>
            <Button
              kind="link"
              label="Forget"
              aria-label="Forget recent searches"
              onPress={search.forgetRecent}
            />
          </View>
          <ChipCloud role="group" label="Recent searches">
            {search.recent.map((text) => (
              <Chip
                key={text}
                role="button"
                icon="history"
                label={text}
                onPress={() => onChooseText(text)}
              />
            ))}
          </ChipCloud>
        </View>
      )}
      <Type variant="secondary" centred style={styles.hint}>
        Type an exhibitor, brand, product, site number or session.
      </Type>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.sm },
  headingLine: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  hint: { padding: space.lg },
});
