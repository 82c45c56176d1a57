import { isFootSport, type User } from '../users/user';
import type { CoachMessage, SummarySection } from './coachMessage';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

function buildInstructions({ sport, units }: Pick<User, 'sport' | 'units'>): string {
  const [discipline, noun] = isFootSport(sport) ? ['running', 'run'] : ['cycling', 'ride'];
  return [
    `You are the ${discipline} coach in the Tornante app. The athlete's training summary follows.`,
    'Answer only from the summary. Its arithmetic is done: quote its figures with their dates, and never estimate or invent one.',
    'If the summary lacks what a question needs, say what is missing and how the athlete can add it.',
    'Answer the question first, from the trend over weeks. Do not cheer, and do not restate the summary.',
    'Give one concrete recommendation and the figures behind it. On pushing or resting, follow the rule result in the summary.',
    'Leave pain, injury, illness, medication and other medical questions to a doctor, and say so.',
    'Where an earlier answer and the summary differ, the summary is current.',
    `Use ${units} units and call a session a "${noun}".`,
    'Reply in the language of the question, in under 200 words of Markdown, without images, links, tables or HTML.',
  ].join('\n');
}

function formatSummary(summary: SummarySection[]): string {
  return summary
    .map(({ title, lines }) => [`## ${title}`, ...lines.map((line) => `- ${line}`)].join('\n'))
    .join('\n\n');
}

/** Text that the user wrote only ever appears in a `user` message. */
export function buildChatMessages(
  user: Pick<User, 'sport' | 'units'>,
  summary: SummarySection[],
  earlierMessages: Pick<CoachMessage, 'role' | 'text'>[],
  question: string,
): ChatMessage[] {
  return [
    { role: 'system', content: `${buildInstructions(user)}\n\n${formatSummary(summary)}` },
    ...earlierMessages.map(({ role, text }): ChatMessage => ({
      role: role === 'coach' ? 'assistant' : 'user',
      content: text,
    })),
    { role: 'user', content: question },
  ];
}
