import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollableState } from '../../components/common/ScrollableState';
import { Tag } from '../../components/common/Tag';
import { useResource } from '../../hooks/useResource';
import { openTab } from '../../navigation/navigationRef';
import { coachStatusStore } from '../../stores/coachStore';
import { CoachIntro } from './CoachIntro';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { QuotaNotice } from './QuotaNotice';
import { useCoachThread } from './useCoachThread';
import { useQuestionForm } from './useQuestionForm';
import { useSuggestedQuestions } from './useSuggestedQuestions';

function UnavailableCoach(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollableState>
      <EmptyState
        icon="sparkles"
        tone="neutral"
        title={t('coach.unavailable')}
        description={t('coach.unavailableHint')}
        action={{ label: t('coach.openHome'), onPress: () => openTab('HomeTab') }}
      />
    </ScrollableState>
  );
}

export function CoachScreen(): ReactElement {
  const { t } = useTranslation();
  const thread = useCoachThread();
  const form = useQuestionForm();
  const suggestions = useSuggestedQuestions();
  const coachStatus = useResource(coachStatusStore);
  // Without the status the user can still ask: the server enforces the quota.
  const { quota, isAvailable = true } = coachStatus.status === 'ready' ? coachStatus.data : {};
  const { messages } = thread;
  const hasMessages = messages.status === 'ready' && messages.data.length > 0;

  /** Only above an empty draft, which leaves room for the thread while the user types. */
  function renderComposerHint(): ReactNode {
    if (form.draft !== '') return null;
    if (quota?.remainingCount === 0) return <QuotaNotice quota={quota} />;
    if (!hasMessages) return null;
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
          hasMessages && (
            <Notice title={t('coach.unavailable')} message={t('coach.unavailableHint')} />
          )
        )
      }
    >
      <Divider />
      <MessageList
        thread={thread}
        form={form}
        emptyState={
          isAvailable ? <CoachIntro onSelectQuestion={form.setDraft} /> : <UnavailableCoach />
        }
      />
    </Screen>
  );
}
