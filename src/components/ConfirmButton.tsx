import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props extends ComponentProps<typeof Button> {
  question: string;
  consequence: string;
  /** The words on the button that goes ahead. */
  answer: string;
}

/** A button for something that cannot be undone, which asks first. */
export function ConfirmButton({
  question,
  consequence,
  answer,
  onPress,
  ...button
}: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={question}
          message={consequence}
          onClose={() => setAsking(false)}
          confirm={{
            label: answer,

            onPress: () => {
              setAsking(false);
              onPress();
            },
          }}
        />
      )}
    </>
  );
}
