import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@tornante/core/api/AppError';
import {
  MAX_ROUTE_NAME_LENGTH,
  type Route,
  type RoutePlan,
  type RouteRequest,
} from '@tornante/core/routes/route';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { PromptDialog } from '../../../components/common/PromptDialog';
import { showErrorToast } from '../../../hooks/toasts';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { saveRoute } from '../../../stores/routeStore';
import { SPACING } from '../../../theme/tokens';
import { describeRouteKind } from '../plan/describeRouteKind';

interface SaveRouteButtonProps {
  savedRoute: Route | null;
  request: RouteRequest;
  /** Null until routing has returned a path for `request`. */
  plan: RoutePlan | null;
  onSaved: (routeId: string) => void;
}

/** Asks for a name unless the route has one. Past the free limit, it opens the premium offer. */
export function SaveRouteButton({
  savedRoute,
  request,
  plan,
  onSaved,
}: SaveRouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  // One id for every attempt: a retry after a lost response must not add a second route.
  const [routeId] = useState(() => savedRoute?.id ?? randomUUID());
  const [typedName, setTypedName] = useState<string>();
  const [isNaming, setIsNaming] = useState(false);

  async function saveDraft(name: string): Promise<void> {
    setTypedName(name);
    await saveRoute({ ...request, routeId, name });
    setIsNaming(false);
    onSaved(routeId);
  }

  function handleSaveError(error: unknown): void {
    if (!hasErrorCode(error, 'routeLimitReached')) return showErrorToast(error);
    setIsNaming(false);
    navigation.navigate('Premium', { reason: 'routeLimit' });
  }

  const saveAction = useAction(saveDraft, {
    successMessage: t('routes.planner.saved'),
    onError: handleSaveError,
  });
  const defaultName = t('routes.planner.defaultName', {
    kind: describeRouteKind(request),
    distance: formatDistance(plan?.distanceM ?? 0, 1).text,
  });

  return (
    <>
      <Button
        size="small"
        label={t('common.save')}
        accessibilityLabel={t('routes.planner.saveLabel')}
        isDisabled={!plan}
        isLoading={saveAction.isPending && !isNaming}
        onPress={() => (savedRoute ? void saveAction.run(savedRoute.name) : setIsNaming(true))}
        style={styles.button}
      />
      <PromptDialog
        isVisible={isNaming}
        title={t('routes.planner.saveTitle')}
        label={t('routes.nameLabel')}
        initialValue={typedName ?? defaultName}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        isLoading={saveAction.isPending}
        onSubmit={(name) => void saveAction.run(name)}
        onCancel={() => setIsNaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.xs, paddingHorizontal: SPACING.xxl },
});
