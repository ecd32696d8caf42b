import {useTheme} from '../../app/styles/useTheme';
import {useStateOutlines} from '../../web/map/basemap/useStateOutlines';
import {projectCoordinates, type Viewport} from '../../web/map/viewport';

type Props = {viewport: Viewport};

export function FakeStates({viewport}: Props) {
  const {basemap} = useTheme();
  const outlines = useStateOutlines();

  function buildPath(lines: GeoJSON.Position[][] = []): string {
    return lines
      .map(line =>
        line.map(([lng, lat]) => projectCoordinates(viewport, {lat, lng})),
      )
      .map(points => `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`)
      .join('');
  }

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{background: basemap.water}}>
      <path
        d={buildPath(outlines?.nation.coordinates.flat())}
        fill={basemap.land}
      />
      <path
        d={buildPath(outlines?.borders.coordinates)}
        fill="none"
        stroke={basemap.boundary}
      />
    </svg>
  );
}
