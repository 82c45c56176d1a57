import { SUMMARY_TITLES } from '@tornante/core/coach/summaryInput';

const STAND_IN_NOTE = '_This answer comes from the development stand-in, not a language model._';
const MEDICAL_PATTERN = /pain|hurt|injur|\bill(ness)?\b|sick|dizzy|medic/i;
const QUOTED_LINE_COUNT = 4;

const TOPICS = [
  { pattern: /week|volume|load/i, title: SUMMARY_TITLES.weeks },
  { pattern: /best|power|ftp|longest/i, title: SUMMARY_TITLES.bests },
  { pattern: /zone|intensity|easy|hard/i, title: SUMMARY_TITLES.zones },
  { pattern: /last|latest|yesterday/i, title: SUMMARY_TITLES.activities },
];

const RECOMMENDATIONS: Record<string, string | undefined> = {
  push: '**Push.** You have room for a hard session today.',
  hold: '**Hold steady.** Keep to your usual load and add nothing extra.',
  rest: '**Rest.** Take today off, or keep it very easy.',
};

function parseSections(systemPrompt: string): Map<string, string[]> {
  const [, ...sections] = systemPrompt.split('\n\n## ');
  return new Map(
    sections.map((section) => {
      const [title, ...lines] = section.split('\n');
      return [title, lines];
    }),
  );
}

/** Quotes the part of the attached summary that the question's keywords point to. */
export function composeReply(systemPrompt: string, question: string): string {
  if (MEDICAL_PATTERN.test(question)) return `That is a question for a doctor.\n\n${STAND_IN_NOTE}`;
  const sections = parseSections(systemPrompt);
  const topicTitle =
    TOPICS.find(({ pattern }) => pattern.test(question))?.title ?? SUMMARY_TITLES.form;
  const quotedTitle = sections.has(topicTitle) ? topicTitle : SUMMARY_TITLES.missing;
  const [, advice = ''] = /Rule result: (\w+)/.exec(systemPrompt) ?? [];
  return [
    RECOMMENDATIONS[advice] ?? 'There isn’t enough data to say whether to push or rest.',
    `### ${quotedTitle}`,
    (sections.get(quotedTitle) ?? []).slice(0, QUOTED_LINE_COUNT).join('\n'),
    STAND_IN_NOTE,
  ].join('\n\n');
}
