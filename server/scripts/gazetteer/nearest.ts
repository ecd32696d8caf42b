import {getDistanceKm, type Coordinates} from '../../src/resources/geometry.js';

export function findNearest<Item extends Coordinates>(
  items: Item[],
  position: Coordinates,
): Item {
  const distances = items.map(item => getDistanceKm(item, position));
  return items[distances.indexOf(Math.min(...distances))];
}

/** The item nearest to the median position, which unlike the median is on land. */
export function findCentralItem<Item extends Coordinates>(items: Item[]): Item {
  const getMedian = (axis: keyof Coordinates) =>
    items.map(item => item[axis]).sort((first, second) => first - second)[
      Math.floor(items.length / 2)
    ];
  return findNearest(items, {lat: getMedian('lat'), lng: getMedian('lng')});
}
