import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useStack } from '../../../hooks/useStack';
import { useSearch } from '../../../hooks/useStores';
import { ResultList } from './ResultList';
import { Suggestions } from './Suggestions';

function KeepTyping(): ReactNode {
  return (
    <EmptyState
      icon="magnify"
      title="Keep typing"
      hint="Search starts at two characters."
    />
  );
}

function NothingFound({ text }: { text: string }): ReactNode {
  const stack = useStack();
  return (
    <EmptyState
      icon="magnify-close"
      title={`Nothing found for “${text.trim()}”`}
      hint="Try fewer words, a brand or product, or a site number."
    >
      <Button
        icon="storefront-outline"
        label="Browse exhibitors"
        onPress={() => stack.popTo('Tabs', { screen: 'Exhibitors' })}
      />
    </EmptyState>
  );
}

interface Props {
  text: string;
  onChooseText(text: string): void;
}

/** Whatever goes under the field: suggestions, results or neither. */
export const Findings = observer(function Findings({
  text,
  onChooseText,
}: Props): ReactNode {
  const results = useSearch().find(text);
  if (text.trim() === '') {
    return <Suggestions onChooseText={onChooseText} />;
  }
  // The list is mounted from the first letter on, so no keystroke pays for both
  // the list and its rows.
  return (
    <ResultList
      text={text}
      results={results}
      whenEmpty={results ? <NothingFound text={text} /> : <KeepTyping />}
    />
  );
});
