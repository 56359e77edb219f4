import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useMapPack } from '../../../hooks/useStores';
import { useWhileInFront } from '../../../hooks/useWhileInFront';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

/** A map from the stored pack. Mapbox stays offline while one is in view. */
export const SiteMap = observer(function SiteMap(
  props: Omit<MapCanvasProps, 'pack'>,
): ReactNode {
  const { file, holdMapOnScreen } = useMapPack();
  useWhileInFront(holdMapOnScreen);
  return <MapCanvas {...props} pack={file} />;
});
