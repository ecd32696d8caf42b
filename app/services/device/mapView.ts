import type {ReactElement} from 'react';
import type {Coordinates, Region} from '../../common/coordinates';
import type {DistanceUnit} from '../../common/distance';
import type {ResourceType} from '../../common/resource';

export type MarkerAppearance =
  | {kind: 'resource'; resourceType: ResourceType}
  | {kind: 'cluster'; count: number}
  | {kind: 'searchCenter'}
  | {kind: 'userLocation'};

/** Flat, so that a shallow comparison detects an unchanged marker. Only `resource` and `cluster` markers are pressable. */
export type MapMarker = Coordinates &
  MarkerAppearance & {id: string; accessibilityLabel: string};

export type MapCallout = {
  markerId: string;
  accessibilityLabel: string;
  /** The whole bubble. It has no pressable child: the map reports the press. */
  content: ReactElement;
};

export type MapViewProps = {
  /** The camera fits this region when the object's identity changes, and at no other time. */
  region: Region;
  markers: readonly MapMarker[];
  /** Drawn enlarged and above the other markers. */
  highlightedMarkerId?: string;
  callout?: MapCallout;
  /** A static map takes no input, shows no controls and is hidden from screen readers. */
  isStatic?: boolean;
  /** Height in points that the app's own controls cover at the bottom edge. Zoom buttons stay above it. */
  bottomInset?: number;
  /** A map with no streets draws distance rings around this point. */
  searchCenter?: Coordinates;
  distanceUnit?: DistanceUnit;
  onMarkerPress?: (markerId: string) => void;
  onCalloutPress?: (markerId: string) => void;
  /** A press on neither a marker nor the callout. */
  onMapPress?: () => void;
  /** Reports the visible region each time the camera comes to rest, after a gesture or a `region` change. */
  onRegionChange?: (region: Region) => void;
};
