import { act } from '@testing-library/react-native';
import type { CrashReport } from '@tornante/core/account/accountCallables';
import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { createFakeBilling } from '../../dev/adapters/fakeBilling';
import { fakeLegalPages } from '../../dev/adapters/fakeLegalPages';
import { createFakeSocialSignIn } from '../../dev/adapters/fakeSocialSignIn';
import type { Adapters } from '../../src/adapters/adapters';
import type { SharedFile } from '../../src/adapters/fileSharing';
import type { MapViewProps } from '../../src/adapters/mapView';
import { testAddresses } from './testBackend';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

/** Draws nothing. Find it by its label, and tap it with `fireEvent(map, 'mapPress', coordinate)`. */
function TestMapView({
  ref,
  accessibilityLabel,
  bounds,
  markers = [],
  polygons = [],
  lines,
  onPress,
  onViewportChange,
}: MapViewProps) {
  useImperativeHandle(ref, () => ({
    fitBounds: (fittedBounds) => onViewportChange?.(fittedBounds),
  }));
  const { south, west, north, east } = bounds;
  const viewportListener = useRef(onViewportChange);
  viewportListener.current = onViewportChange;
  useEffect(
    () => viewportListener.current?.({ south, west, north, east }),
    [south, west, north, east],
  );
  return (
    <View accessibilityLabel={accessibilityLabel} {...{ lines, onMapPress: onPress }}>
      {markers.map(({ id, view, ...marker }) => (
        <Pressable key={id} {...marker}>
          {view}
        </Pressable>
      ))}
      {polygons.map(({ id, onPress: onPolygonPress }) => (
        <Pressable key={id} testID="map-polygon" onPress={onPolygonPress} />
      ))}
    </View>
  );
}

/** A phone whose network, file picker and share sheet the test controls. */
export function createTestDevice(isInitiallyConnected: boolean) {
  const crashReports: CrashReport[] = [];
  const sharedFiles: SharedFile[] = [];
  let filesToPick: TestFile[] = [];
  let notifyNetworkChange: ((isConnected: boolean) => void) | undefined;

  const adapters: Adapters = {
    MapView: TestMapView,
    billing: createFakeBilling(testAddresses),
    crashReporter: {
      sendReport: async (report) => void crashReports.push(report),
      sendPendingReport: async () => {},
    },
    filePicker: {
      pickFiles: async () =>
        filesToPick.map(({ name, bytes }) => ({
          name,
          byteCount: bytes.length,
          readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        })),
    },
    fileSharing: { shareFile: async (file) => void sharedFiles.push(file) },
    legalPages: { ...fakeLegalPages, openUrl: jest.fn().mockResolvedValue(undefined) },
    location: { getCurrentCoordinate: async () => null },
    networkStatus: {
      subscribe(onChange) {
        notifyNetworkChange = onChange;
        onChange(isInitiallyConnected);
        return () => (notifyNetworkChange = undefined);
      },
    },
    socialSignIn: createFakeSocialSignIn(randomUUID()),
    sourceAuthorization: { authorize: async () => null },
    temporaryFiles: { deleteAll: jest.fn().mockResolvedValue(undefined) },
  };

  return {
    adapters,
    crashReports,
    sharedFiles,
    setFilesToPick: (files: TestFile[]) => void (filesToPick = files),
    setConnected: (isConnected: boolean) => act(() => notifyNetworkChange?.(isConnected)),
  };
}
