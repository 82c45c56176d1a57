import { hasErrorCode } from '@tornante/core/api/AppError';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import {
  MAX_ROUND_TRIP_DISTANCE_M,
  ROUND_TRIP_DIRECTIONS,
  type RoundTripDirection,
} from '@tornante/core/routes/roundTrip';
import type { RouteRequest } from '@tornante/core/routes/route';
import { getDistanceUnitM } from '@tornante/core/units/conversion';
import type { Sport } from '@tornante/core/users/user';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FieldFrame } from '../../../components/common/FieldFrame';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { showErrorToast, showToast } from '../../../hooks/toasts';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { fetchRoundTrip, locateUser } from '../../../stores/plannerStore';
import { describeRouteKind } from '../plan/describeRouteKind';
import { DistanceStepper } from './DistanceStepper';

const DEFAULT_DISTANCE_M: Record<Sport, number> = { ride: 40_000, run: 8000, walk: 5000 };
/** In kilometres or miles. */
const DISTANCE_STEPS: Record<Sport, number> = { ride: 5, run: 1, walk: 1 };

interface RoundTripSheetProps {
  isVisible: boolean;
  /** Its first waypoint is the start. Without one, the user's location is. */
  request: RouteRequest;
  onSuggest: (waypoints: Coordinate[]) => void;
  onClose: () => void;
}

export function RoundTripSheet({
  isVisible,
  request,
  onSuggest,
  onClose,
}: RoundTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sport, surface } = request;
  const chosenStart = request.waypoints.at(0);
  const stepM = DISTANCE_STEPS[sport] * getDistanceUnitM(useFormatters().units);
  const [distanceMBySport, setDistanceMBySport] = useState(DEFAULT_DISTANCE_M);
  const [direction, setDirection] = useState<RoundTripDirection>('any');
  const distanceM = Math.round(distanceMBySport[sport] / stepM) * stepM;

  // A result that arrives after the sheet has closed must not replace points set since then.
  const isOpen = useRef(isVisible);
  useEffect(() => {
    isOpen.current = isVisible;
  }, [isVisible]);

  async function findLoop(): Promise<void> {
    const start = chosenStart ?? (await locateUser());
    if (!start) return showToast('info', t('routes.roundTrip.needsStart'));
    const waypoints = await fetchRoundTrip({ start, distanceM, direction, sport, surface });
    if (!isOpen.current) return;
    if (waypoints) onSuggest(waypoints);
    else showToast('info', t('routes.roundTrip.notFound'));
  }

  const search = useAction(findLoop, {
    onError: (error) =>
      hasErrorCode(error, 'waypointOutsideRegion')
        ? showToast('error', t('routes.roundTrip.outsideRegion'))
        : showErrorToast(error),
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('routes.roundTrip.title')}
      onClose={onClose}
      footer={
        <Button
          icon="sync"
          label={t('routes.roundTrip.submit')}
          isLoading={search.isPending}
          onPress={() => void search.run()}
        />
      }
    >
      <AppText color="textSecondary">
        {t(chosenStart ? 'routes.roundTrip.fromPoint' : 'routes.roundTrip.fromLocation', {
          kind: describeRouteKind(request),
        })}
      </AppText>
      <DistanceStepper
        distanceM={distanceM}
        stepM={stepM}
        maxDistanceM={MAX_ROUND_TRIP_DISTANCE_M[sport]}
        onChange={(chosenM) => setDistanceMBySport({ ...distanceMBySport, [sport]: chosenM })}
      />
      <FieldFrame label={t('routes.roundTrip.directionLabel')}>
        <SegmentedControl
          label={t('routes.roundTrip.directionLabel')}
          options={ROUND_TRIP_DIRECTIONS.map((value) => ({
            value,
            label: t(`routes.roundTrip.direction.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
