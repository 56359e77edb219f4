import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { SiteTag } from '../../components/SiteTag';
import { Type } from '../../components/Type';
import type { Exhibitor } from '../../domain/bundle/schema';
import { dotted, spoken } from '../../domain/text';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useGuide } from '../../hooks/useStores';
import { StarButton } from './StarButton';

interface Props {
  exhibitor: Exhibitor;
  siteNumber?: string;
  /** Goes before the categories, such as a distance. */
  lead?: string;
  note?: string;
  /** Takes the star's place. */
  control?: ReactNode;
}

export const ExhibitorRow = observer(function ExhibitorRow({
  exhibitor,
  siteNumber = exhibitor.siteNumber,
  lead,
  note,
  control,
}: Props): ReactNode {
  const { id, name } = exhibitor;
  const openPlace = useOpenPlace();
  const categories = useGuide().categoryNames(exhibitor);
  const noted = note && `Note: ${note}`;
  return (
    <ListRow
      label={spoken(name, lead, ...categories, noted, siteNumber)}
      title={name}
      detail={dotted(lead, ...categories)}
      leading={<SiteTag inList siteNumber={siteNumber} />}
      control={control ?? <StarButton type="exhibitor" id={id} name={name} />}
      onPress={() => openPlace({ kind: 'exhibitor', id })}
    >
      {Boolean(note) && (
        <Type variant="secondary" colour="gumDeep" numberOfLines={2}>
          {noted}
        </Type>
      )}
    </ListRow>
  );
});
