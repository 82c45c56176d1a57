import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import type { MapLine, MapMarker, MapPolygon, MapViewProps } from '../mapView';
import { GoogleMapView } from './GoogleMapView';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const Overlay = ({ ref, ...props }: { ref: never }) =>
    createElement('Overlay', { ...props, testID: 'overlay' });
  function NativeMapView({ ref, ...props }: { ref: never }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return createElement('NativeMapView', { ...props, testID: 'map' });
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Marker: Overlay,
    Polygon: Overlay,
    Polyline: Overlay,
  };
});

const BOUNDS = { south: 45, west: 7, north: 46, east: 8 };

function buildLine(color: string): MapLine {
  return { id: color, coordinates: [], color, width: 4 };
}

function buildPolygon(id: string): MapPolygon {
  return { id, coordinates: [], fillColor: 'red', strokeColor: 'red', strokeWidth: 1 };
}

function buildMarker(id: string): MapMarker {
  return { id, coordinate: { lat: 45, lng: 7 }, view: <View /> };
}

function buildMap(props: Partial<MapViewProps> = {}): ReactElement {
  return <GoogleMapView bounds={BOUNDS} isInteractive accessibilityLabel="Map" {...props} />;
}

/** In the order in which React Native mounts them. */
function listOverlays() {
  return screen
    .getAllByTestId('overlay')
    .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0));
}

/** For each overlay after the update, its index before it, or -1 if it has just been mounted. */
function listPreviousIndexes(
  before: Partial<MapViewProps>,
  after: Partial<MapViewProps>,
): number[] {
  render(buildMap(before));
  const previousOverlays = listOverlays();
  screen.rerender(buildMap(after));
  return listOverlays().map((overlay) => previousOverlays.indexOf(overlay));
}

function fireMapEvent(name: string, ...parameters: unknown[]): void {
  fireEvent(screen.getByTestId('map'), name, ...parameters);
  act(() => jest.runOnlyPendingTimers());
}

function setMapHeight(height: number): void {
  fireMapEvent('layout', { nativeEvent: { layout: { height } } });
}

function renderReadyMap(props?: Partial<MapViewProps>): void {
  render(buildMap(props));
  setMapHeight(600);
  fireMapEvent('mapReady');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFitToCoordinates.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a new line is mounted after the existing markers', () => {
  const markers = [buildMarker('start'), buildMarker('finish')];

  const indexes = listPreviousIndexes({ markers }, { markers, lines: [buildLine('red')] });

  expect(indexes).toEqual([0, 1, -1]);
});

test('a polygon at the start of the list is mounted after the existing polygons', () => {
  const indexes = listPreviousIndexes(
    { polygons: ['b', 'c'].map(buildPolygon) },
    { polygons: ['a', 'b', 'c'].map(buildPolygon) },
  );

  expect(indexes).toEqual([0, 1, -1]);
});

test('the markers after an inserted marker are mounted again', () => {
  const indexes = listPreviousIndexes(
    { markers: ['a', 'c'].map(buildMarker) },
    { markers: ['a', 'b', 'c'].map(buildMarker) },
  );

  expect(indexes).toEqual([0, -1, -1]);
});

test('an inserted line is drawn below the lines after it', () => {
  render(buildMap({ lines: ['red', 'blue'].map(buildLine) }));

  screen.rerender(buildMap({ lines: ['red', 'green', 'blue'].map(buildLine) }));

  expect(listOverlays().map(({ props }) => props.strokeColor)).toEqual(['red', 'green', 'blue']);
});

test('a moving marker without a position is mounted but transparent', () => {
  const position = makeMutable<MapMarker['coordinate'] | null>(null);

  render(buildMap({ movingMarkers: [{ id: 'cursor', position, view: <View /> }] }));

  expect(screen.getByTestId('overlay')).toHaveProp('opacity', 0);
});

test('the view of a marker is not flattened', () => {
  render(buildMap({ markers: [buildMarker('start')] }));

  expect(screen.getByTestId('overlay').findByType(View).props.collapsable).toBe(false);
});

test('a map that becomes ready a second time is replaced', () => {
  renderReadyMap();
  const firstMap = screen.getByTestId('map');

  fireMapEvent('mapReady');

  expect(screen.getByTestId('map') === firstMap).toBe(false);
});

test('a replaced map is fitted to the viewport that the user left', () => {
  renderReadyMap();
  const region = { latitude: 50, longitude: 10, latitudeDelta: 2, longitudeDelta: 4 };
  fireMapEvent('regionChangeComplete', region, { isGesture: true });

  fireMapEvent('mapReady');
  fireMapEvent('mapReady');

  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 49, longitude: 8 },
    { latitude: 51, longitude: 12 },
  ]);
});

test('a map that shrinks to less than its padding is not fitted again', () => {
  renderReadyMap({ padding: { top: 60, bottom: 226 } });

  setMapHeight(250);

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a tap on a point of interest is a tap on the map', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireMapEvent('poiClick', { nativeEvent: { coordinate: { latitude: 45.5, longitude: 7.5 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 45.5, lng: 7.5 });
});

test('an accessibility action of the map presses the marker with its label', () => {
  const marker = { ...buildMarker('start'), accessibilityLabel: 'Point 1', onPress: jest.fn() };
  render(buildMap({ markers: [marker] }));
  const map = screen.getByLabelText('Map');
  const [{ name, label }] = map.props.accessibilityActions;

  fireEvent(map, 'accessibilityAction', { nativeEvent: { actionName: name } });

  expect(label).toBe('Point 1');
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});
