import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import { radius, space, themedStyles } from '../../../theme';
import type { Directory } from '../directory';

interface Props {
  directory: Directory;
  onJump(row: number): void;
}

/** A grid of letters. An index down the list's edge is too fine for a thumb. */
export function LetterJump({ directory, onJump }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        label="A–Z: jump to a letter"
        onPress={() => setOpen(true)}
        style={styles.middle}
      >
        <Type variant="tag">A–Z</Type>
      </Tap>
      {open && (
        <Dialog title="Jump to a letter" onClose={() => setOpen(false)}>
          <View style={styles.grid}>
            {directory.letterRows.map((row) => {
              const letter = directory.rows[row] as string;
              return (
                <Tap
                  key={letter}
                  label={letter === '#' ? 'Numbers and symbols' : letter}
                  style={[styles.middle, styles.key]}
                  onPress={() => {
                    setOpen(false);
                    onJump(row);
                  }}
                >
                  <Type variant="heading">{letter}</Type>
                </Tap>
              );
            })}
          </View>
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  middle: { alignItems: 'center', justifyContent: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '2.4%',
    rowGap: space.sm,
  },
  key: {
    width: '18%',
    minHeight: 54,
    borderRadius: radius.plate,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.wheatTop,
  },
}));
