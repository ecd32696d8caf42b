import {useTheme} from '../../../app/styles/useTheme';

const LINK_PROPS = {target: '_blank', rel: 'noreferrer'};

const STREET_CREDIT = (
  <>
    Protomaps · ©{' '}
    <a {...LINK_PROPS} href="https://www.openstreetmap.org/copyright">
      OpenStreetMap
    </a>{' '}
    contributors
  </>
);

const OUTLINE_CREDIT = (
  <>
    US Census Bureau · ©{' '}
    <a {...LINK_PROPS} href="https://www.geonames.org/">
      GeoNames
    </a>
  </>
);

type Props = {hasStreets: boolean};

export function Attribution({hasStreets}: Props) {
  const {basemap, colors} = useTheme();
  return (
    <div
      className="map-attribution"
      style={{color: colors.textSecondary, background: basemap.land}}>
      {hasStreets ? STREET_CREDIT : OUTLINE_CREDIT}
    </div>
  );
}
