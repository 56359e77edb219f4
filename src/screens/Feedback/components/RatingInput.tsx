import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import { space } from '../../../theme';

interface Props {
  value: number | null;
  onChange(rating: number | null): void;
}

const WORDS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

/** Tapping the chosen star again clears the rating. */
export function RatingInput({ value, onChange }: Props): ReactNode {
  return (
    <View>
      <Type variant="strong">Rating (optional)</Type>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {WORDS.map((word, index) => {
          const rating = index + 1;
          const lit = rating <= (value ?? 0);
          return (
            <Tap
              key={word}
              role="radio"
              aria-checked={rating === value}
              label={`${rating} of 5, ${word}`}
              onPress={() => onChange(rating === value ? null : rating)}
              style={styles.star}
            >
              <Icon
                size={36}
                name={lit ? 'star' : 'star-outline'}
                colour={lit ? 'gumDeep' : 'inkMuted'}
              />
            </Tap>
          );
        })}
        <Type variant="label" style={styles.word}>
          {value && WORDS[value - 1]}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  star: { alignItems: 'center', justifyContent: 'center' },
  word: { marginLeft: space.sm },
});
