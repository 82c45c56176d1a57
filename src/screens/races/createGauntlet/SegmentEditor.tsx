import { useIsFocused } from '@react-navigation/native';
import { hasErrorCode } from '@tornante/core/api/AppError';
import { extractTrack } from '@tornante/core/geometry/track';
import {
  getStretchPoints,
  measureTrack,
  suggestStretch,
} from '@tornante/core/races/stretchSelection';
import { buildSegment } from '@tornante/core/segments/segment';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../hooks/toasts';
import { useAction } from '../../../hooks/useAction';
import type { ActivityWithStream } from '../../../hooks/useActivityStream';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { createGauntlet } from '../../../stores/gauntletStore';
import { DetailsStep } from './DetailsStep';
import { getFormWindow, type GauntletForm, type GauntletFormValues } from './gauntletForm';
import { StretchStep } from './StretchStep';

interface SegmentEditorProps extends ActivityWithStream {
  groupId: string;
  form: GauntletForm;
  onBack: () => void;
  onCreated: (gauntletId: string) => void;
}

/** The steps that follow the choice of an activity. */
export function SegmentEditor({
  groupId,
  activity,
  stream,
  form,
  onBack,
  onCreated,
}: SegmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'stretch' | 'details'>('stretch');
  const { crop } = activity.edits;
  const track = useMemo(() => measureTrack(extractTrack(stream, crop)), [stream, crop]);
  const [stretch, setStretch] = useState(() => suggestStretch(track, activity.climbs));
  const points = useMemo(() => getStretchPoints(track, stretch), [track, stretch]);
  const segment = useMemo(
    () => buildSegment(points, stream, activity.climbs),
    [points, stream, activity.climbs],
  );

  const goBack = step === 'details' ? () => setStep('stretch') : onBack;
  useAndroidBack(useIsFocused(), goBack);

  async function submitForm(values: GauntletFormValues): Promise<void> {
    const range = { startIdx: points[0].index, endIdx: points[points.length - 1].index };
    onCreated(
      await createGauntlet({
        groupId,
        activityId: activity.id,
        name: values.name,
        ...range,
        ...getFormWindow(values),
      }),
    );
  }
  const submit = useAction(submitForm, {
    successMessage: t('races.create.created'),
    onError(error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'segmentInPrivacyZone', 'segmentNotTimeable')) setStep('stretch');
    },
  });

  return step === 'stretch' ? (
    <StretchStep
      activity={activity}
      stream={stream}
      track={track}
      stretch={stretch}
      segment={segment}
      onChange={setStretch}
      onBack={goBack}
      onContinue={() => setStep('details')}
    />
  ) : (
    <DetailsStep
      form={form}
      segment={segment}
      isSubmitting={submit.isPending}
      onBack={goBack}
      onSubmit={() => void form.handleSubmit((values) => submit.run(values))()}
    />
  );
}
