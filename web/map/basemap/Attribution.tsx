import {useTheme} from '../../../app/styles/useTheme';

const STREET_CREDIT = {
  text: 'Protomaps © OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};
const OUTLINE_CREDIT = {
  text: 'US Census Bureau © GeoNames',
  url: 'https://www.geonames.org/',
};

type Props = {hasStreets: boolean};

export function Attribution({hasStreets}: Props) {
  const {basemap, colors} = useTheme();
  const {text, url} = hasStreets ? STREET_CREDIT : OUTLINE_CREDIT;
  return (
    <a
      className="map-attribution"
      href={url}
      target="_blank"
      rel="noreferrer"
      style={{color: colors.textSecondary, background: basemap.land}}>
      {text}
    </a>
  );
}
