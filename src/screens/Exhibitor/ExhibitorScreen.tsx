import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SiteTag } from '../../components/SiteTag';
import { Type } from '../../components/Type';
import { sitesOf } from '../../domain/places';
import { exhibitorText } from '../../domain/shareText';
import { dotted } from '../../domain/text';
import { useGuide } from '../../hooks/useStores';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { ActivitiesCard } from '../shared/ActivitiesCard';
import { NotListed } from '../shared/NotListed';
import { StackPage } from '../shared/pages';
import { PlaceActions } from '../shared/PlaceActions';
import { ShareButton } from '../shared/ShareButton';
import { StarButton } from '../shared/StarButton';
import { ContactCard } from './components/ContactCard';
import { PrivateNote } from './components/PrivateNote';

export const ExhibitorScreen = observer(function ExhibitorScreen({
  route,
  navigation,
}: ScreenProps<'Exhibitor'>): ReactNode {
  const guide = useGuide();
  const exhibitor = guide.exhibitor(route.params.id);
  if (!exhibitor) {
    return <NotListed />;
  }
  const { id, name, description, phone, website } = exhibitor;
  const keywords = dotted(...(exhibitor.keywords ?? []));
  const actions = (
    <>
      <ShareButton
        label="Share this exhibitor"
        title={name}
        text={() => exhibitorText(exhibitor, guide)}
      />
      <StarButton type="exhibitor" id={id} name={name} />
    </>
  );
  return (
    <StackPage scroll title="Exhibitor" actions={actions}>
      <Type variant="title" role="heading">
        {name}
      </Type>
      <View style={styles.facts}>
        {sitesOf(exhibitor).map(({ siteNumber }, index) => (
          <SiteTag key={index} siteNumber={siteNumber} />
        ))}
        <Type variant="secondary" style={styles.categories}>
          {dotted(...guide.categoryNames(exhibitor))}
        </Type>
      </View>
      <PlaceActions kind="exhibitor" id={id} />
      {Boolean(description || keywords) && (
        <Card>
          {Boolean(description) && <Type selectable>{description}</Type>}
          {Boolean(keywords) && (
            <View>
              <Type variant="label">Brands and products</Type>
              <Type variant="secondary">{keywords}</Type>
            </View>
          )}
        </Card>
      )}
      <ActivitiesCard
        title="At this site"
        activities={guide.activitiesHostedBy(id)}
        omit="location"
      />
      <PrivateNote exhibitor={exhibitor} />
      <ContactCard phone={phone} website={website} />
      <Button
        icon="message-text-outline"
        label="Send feedback about this exhibitor"
        onPress={() => navigation.navigate('Feedback', { exhibitorId: id })}
      />
    </StackPage>
  );
});

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  categories: { flexShrink: 1 },
});
