import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toasts';
import type { Exhibitor } from '../../../domain/bundle/schema';
import { dialString } from '../../../domain/contact';
import { useServices } from '../../../hooks/useStores';

export function ContactCard({
  phone,
  website,
}: Pick<Exhibitor, 'phone' | 'website'>): ReactNode {
  const { device } = useServices();
  if (!phone && !website) {
    return null;
  }

  function open(address: string): void {
    device
      .openAddress(address)
      .catch(() => showToast('danger', 'This phone has no app to open that'));
  }

  const shortAddress = website?.replace(/^https?:\/\/|\/$/g, '');
  return (
    <Card rows>
      {phone ? (
        <ListRow
          label={`Call ${phone}`}
          title="Call"
          detail={phone}
          leading={<Icon name="phone-outline" colour="gumDeep" />}
          onPress={() => open(`tel:${dialString(phone)}`)}
        />
      ) : null}
      {website ? (
        <ListRow
          role="link"
          label={`Website ${shortAddress}`}
          title="Website"
          detail={shortAddress}
          leading={<Icon name="web" colour="gumDeep" />}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={() => open(website)}
        />
      ) : null}
    </Card>
  );
}
