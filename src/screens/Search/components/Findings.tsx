import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useStack } from '../../../hooks/useStack';
import { useSearch } from '../../../hooks/useStores';
import { ResultList } from './ResultList';
import { Suggestions } from './Suggestions';

interface Props {
  text: string;
  onChooseText(text: string): void;
}

/** Whatever goes under the field: suggestions, results or neither. */
export const Findings = observer(function Findings({
  text,
  onChooseText,
}: Props): ReactNode {
  const stack = useStack();
  const results = useSearch().find(text);
  if (!results) {
    return <Suggestions onChooseText={onChooseText} />;
  }
  if (results.kinds.length === 0) {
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
  return <ResultList text={text} results={results} />;
});
