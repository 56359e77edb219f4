import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useSearch } from '../../hooks/useStores';
import { StackPage } from '../shared/pages';
import { Findings } from './components/Findings';
import { QueryField } from './components/QueryField';

export function SearchScreen(): ReactNode {
  const search = useSearch();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');

  const clear = (): void => {
    setText('');
    field.current?.focus();
  };

  return (
    <StackPage
      title={
        <QueryField
          ref={field}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => search.remember(text)}
        />
      }
      actions={
        text !== '' && <IconButton icon="close" label="Clear" onPress={clear} />
      }
    >
      <Findings text={text} onChooseText={setText} />
    </StackPage>
  );
}
