import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Tag } from '../../components/common/Tag';
import { useResource } from '../../hooks/useResource';
import { coachStatusStore } from '../../stores/coachStore';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { QuotaNotice } from './QuotaNotice';
import { useCoachThread } from './useCoachThread';
import { useQuestionForm } from './useQuestionForm';
import { useSuggestedQuestions } from './useSuggestedQuestions';

export function CoachScreen(): ReactElement {
  const { t } = useTranslation();
  const thread = useCoachThread();
  const form = useQuestionForm();
  const suggestions = useSuggestedQuestions();
  const coachStatus = useResource(coachStatusStore);
  // Without the status the user can still ask: the server enforces the quota.
  const { quota, isAvailable = true } = coachStatus.status === 'ready' ? coachStatus.data : {};
  const { messages } = thread;

  /** Only above an empty draft, which leaves room for the thread while the user types. */
  function renderComposerHint(): ReactNode {
    if (form.draft !== '' || form.isSending) return null;
    if (quota?.remainingCount === 0) return <QuotaNotice quota={quota} />;
    if (messages.status !== 'ready' || messages.data.length === 0) return null;
    return (
      <ChipRow isInsideGutter>
        {suggestions.map(({ text, icon }) => (
          <Chip key={text} label={text} icon={icon} onPress={() => form.setDraft(text)} />
        ))}
      </ChipRow>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="large"
          title={t('coach.title')}
          subtitle={
            quota && isAvailable
              ? t(`coach.quota.${quota.plan}`, { ...quota })
              : t('coach.subtitle')
          }
          trailing={quota?.plan === 'premium' && <Tag label={t('premium.title')} icon="star" />}
        />
      }
      bottomBar={
        isAvailable ? (
          <>
            {renderComposerHint()}
            <Composer form={form} isThreadReady={messages.status === 'ready'} />
          </>
        ) : (
          <Notice message={t('coach.unavailable')} />
        )
      }
    >
      <Divider />
      <MessageList thread={thread} form={form} />
    </Screen>
  );
}
