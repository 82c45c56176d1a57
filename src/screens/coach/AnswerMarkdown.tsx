import { useMemo, type ReactElement } from 'react';
import { Text, View, type StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

/** The text comes from a language model, so it may neither load an image nor open a link. */
const INERT_RULES: RenderRules = {
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
};

function buildMarkdownStyles({
  colors,
  typography,
  spacing,
  radii,
}: Theme): StyleSheet.NamedStyles<unknown> {
  const code = { backgroundColor: colors.inset, borderWidth: 0, borderRadius: radii.tag };
  const heading = { ...typography.rowTitle, marginTop: spacing.xxs };
  const listMarker = {
    marginLeft: 0,
    marginRight: spacing.sm,
    color: colors.primaryText,
    fontWeight: '800',
  } as const;
  return {
    body: { ...typography.body, color: colors.text, gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: typography.heading,
    heading2: typography.heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontWeight: '800' },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: colors.inset,
      borderColor: colors.primary,
      marginLeft: 0,
      padding: spacing.sm,
    },
    hr: { backgroundColor: colors.border },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };
}

export function AnswerMarkdown({ text }: { text: string }): ReactElement {
  const theme = useTheme();
  const style = useMemo(() => buildMarkdownStyles(theme), [theme]);
  return (
    <Markdown rules={INERT_RULES} style={style}>
      {text}
    </Markdown>
  );
}
