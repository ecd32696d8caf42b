import {getDistanceKm, KM_PER_UNIT} from '../../../app/common/distance';
import {DAYTON} from '../../../test/factories';
import {buildDistanceRings} from './distanceRings';

it.each([
  ['Dayton', 'mi', DAYTON],
  ['Fairbanks', 'km', {lat: 64.84, lng: -147.72}],
])(
  'puts each label around %s at the distance in %s that it states',
  (_name, unit, center) => {
    const ratios = buildDistanceRings(center, unit)
      .filter(({properties}) => properties.label?.endsWith(unit))
      .flatMap(({geometry, properties}) =>
        geometry.coordinates.map(
          ([lng, lat]) =>
            getDistanceKm(center, {lat, lng}) /
            KM_PER_UNIT[unit] /
            parseFloat(properties.label),
        ),
      );

    expect(Math.min(...ratios)).toBeCloseTo(1);
    expect(Math.max(...ratios)).toBeCloseTo(1);
  },
);
