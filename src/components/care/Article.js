import { useMemo } from 'react';
import { Linking } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { AppText, showToast } from '../common';

// HTML stays plain text, no image is requested, and any link but https stays plain text.
const parser = MarkdownIt({ html: false, typographer: true }).disable([
  'image',
  'table',
]);
parser.validateLink = url => /^https:\/\//i.test(url);

/** Returns the words of `markdown` without its markup, for read-aloud. */
export const convertToPlainText = markdown =>
  parser
    .parse(markdown, {})
    .filter(token => token.type === 'inline')
    .map(token =>
      token.children
        .map(child => (child.type === 'softbreak' ? ' ' : child.content))
        .join(''),
    )
    .join('\n');

const openLink = url =>
  Linking.openURL(url).catch(() =>
    showToast('We couldn’t open that link.', { type: 'error' }),
  );

const RULES = {
  link: (node, children, _parent, styles) => (
    <AppText
      key={node.key}
      role="link"
      onPress={() => openLink(node.attributes.href)}
      style={styles.link}
    >
      {children}
    </AppText>
  ),
};

const buildStyles = typography => {
  const heading = {
    color: colors.primary,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  };
  const subheading = { ...typography.label, ...heading, fontWeight: '700' };
  const code = { borderWidth: 0, backgroundColor: colors.surfaceMuted };
  return {
    body: {
      ...typography.body,
      lineHeight: typography.body.fontSize * 1.5,
      color: colors.text,
    },
    heading1: { ...typography.headline, ...heading },
    heading2: { ...typography.heading, ...heading },
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
    list_item: { marginBottom: spacing.xs },
    bullet_list_icon: { marginLeft: spacing.xs, color: colors.primary },
    ordered_list_icon: {
      marginLeft: 0,
      color: colors.primary,
      fontWeight: '700',
    },
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.xs,
      borderLeftWidth: 0,
      borderRadius: radii.badge,
      backgroundColor: colors.accentTint,
    },
    link: { color: colors.primary, textDecorationLine: 'underline' },
    hr: { marginVertical: spacing.md, backgroundColor: colors.divider },
    code_inline: code,
    code_block: code,
    fence: code,
  };
};

/** Staff-written `markdown`. */
const Article = ({ markdown }) => {
  const { typography } = useDisplay();
  const styles = useMemo(() => buildStyles(typography), [typography]);
  return (
    <Markdown markdownit={parser} rules={RULES} style={styles}>
      {markdown}
    </Markdown>
  );
};

export default Article;
