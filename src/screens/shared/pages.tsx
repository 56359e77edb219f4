import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Page, type PageProps } from '../../components/Page';
import { TitlePlate, type TitlePlateProps } from '../../components/TitlePlate';
import { useStack } from '../../hooks/useStack';

type Props = Pick<PageProps, 'scroll' | 'footer' | 'children'> &
  Pick<TitlePlateProps, 'title' | 'actions'>;

/** One of the four tabs, with search in its title plate. */
export function TabPage({ title, actions, ...page }: Props): ReactNode {
  const stack = useStack();
  const search = (
    <IconButton
      icon="magnify"
      label="Search"
      onPress={() => stack.navigate('Search')}
    />
  );
  return (
    <Page
      {...page}
      aboveTabs
      plate={
        <TitlePlate
          title={title}
          actions={
            <>
              {actions}
              {search}
            </>
          }
        />
      }
    />
  );
}

/** A screen above the tabs, with Back in its title plate. */
export function StackPage({ title, actions, ...page }: Props): ReactNode {
  const stack = useStack();
  return (
    <Page
      {...page}
      plate={
        <TitlePlate title={title} actions={actions} onBack={stack.goBack} />
      }
    />
  );
}
