import type { CoachErrorCode } from '@tornante/core/coach/errorCodes';

export const coach = {
  title: 'Coach',
  subtitle: 'Answers from your last 90 days',
  quota: {
    free: '{{remainingCount}} of {{limit}} free questions left',
    premium: '{{remainingCount}} of {{limit}} questions left today',
    usedUpTitle: 'No free questions left this month',
    usedUpMessage: 'You get {{limit}} more on {{date}}, or keep asking with Premium.',
    dailyCapTitle: 'No questions left today',
    dailyCapMessage: 'You can ask again from {{time}}.',
    seePremium: 'See Premium',
  },
  intro: {
    title: 'Ask about your training',
    description_ride:
      'The coach reads a summary of your last 90 days of riding and answers with your own numbers.',
    description_run:
      'The coach reads a summary of your last 90 days of running and answers with your own numbers.',
    suggestions: 'Try asking',
    disclaimer:
      'Your questions and the summary go to an AI model, without your name or routes. It can be wrong, and it isn’t medical advice.',
  },
  suggestions: {
    pushOrRest: 'Should I push or rest today?',
    trend: 'How is my fitness trending?',
    load: 'Is my weekly load rising too fast?',
    focus_ride: 'How does my power compare with my best?',
    focus_run: 'Do I run enough in the easy zones?',
  },
  composer: {
    label: 'Your question',
    placeholder: 'Ask the coach',
    offlinePlaceholder: 'The coach needs a connection',
    send: 'Send',
  },
  unavailable: 'The coach isn’t switched on',
  unavailableHint: 'Home still tells you each day whether to push or rest.',
  openHome: 'See today’s form',
  thread: 'Conversation',
  waiting: 'Reading your last 90 days…',
  answered: 'The coach has answered.',
  editQuestion: 'Edit question',
  truncated: 'The answer was cut short.',
  showEarlier: 'Show earlier messages',
  attached: {
    open: 'See what the coach read',
    title: 'What the coach read',
    description:
      'This summary was sent with your question and your last three exchanges. It has no names, routes or other people’s data.',
  },
} as const;

export const coachErrors = {
  coachUnavailable: 'The coach isn’t available right now.',
  coachFailed: 'The coach couldn’t answer. This question wasn’t counted.',
  coachStillAnswering: 'The coach is still working on this question.',
  coachQuotaReached: 'You’ve used your {{limit}} free questions this month.',
  coachDailyCapReached: 'You’ve asked {{limit}} questions today. Ask again tomorrow.',
} as const satisfies Record<CoachErrorCode, string>;
