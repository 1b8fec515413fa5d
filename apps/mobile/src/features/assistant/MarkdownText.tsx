import { memo, type ReactNode } from 'react';
import { type TextStyle, View } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';

import { COLORS } from '../../constants/colors';
import { FONTS, TEXT_STYLES } from '../../constants/fonts';
import { RADIUS, SPACING } from '../../constants/spacing';

// The app's fonts have one face per family, so the library's weights and italics are reset.
const BODY_STYLE: TextStyle = {
  ...TEXT_STYLES.input,
  lineHeight: 24,
  color: COLORS.text,
  fontWeight: 'normal',
  fontStyle: 'normal',
};
const HEADING_STYLE: TextStyle = {
  ...BODY_STYLE,
  ...TEXT_STYLES.title,
  color: COLORS.primary,
  marginTop: SPACING.md,
  marginBottom: SPACING.xxs,
  paddingBottom: 0,
  borderBottomWidth: 0,
};
const SUBHEADING_STYLE: TextStyle = { ...HEADING_STYLE, ...TEXT_STYLES.heading };

const MARKDOWN_STYLES: MarkedStyles = {
  text: BODY_STYLE,
  em: BODY_STYLE,
  link: BODY_STYLE,
  li: { ...BODY_STYLE, paddingBottom: SPACING.xs },
  list: { paddingRight: SPACING.xs },
  strikethrough: BODY_STYLE,
  strong: { ...BODY_STYLE, fontFamily: FONTS.extraBold },
  paragraph: { paddingVertical: SPACING.xs + SPACING.xxs },
  h1: HEADING_STYLE,
  h2: HEADING_STYLE,
  h3: SUBHEADING_STYLE,
  h4: SUBHEADING_STYLE,
  h5: SUBHEADING_STYLE,
  h6: SUBHEADING_STYLE,
  codespan: { ...BODY_STYLE, backgroundColor: COLORS.track },
  code: { backgroundColor: COLORS.track, borderRadius: RADIUS.control },
  codeText: BODY_STYLE,
  blockquote: { borderLeftColor: COLORS.border, opacity: 1 },
  hr: { borderBottomColor: COLORS.border },
  table: { borderColor: COLORS.border },
};

/**
 * Draws links and images as plain text. Another member's note can steer the model, and a URL in its
 * answer could carry farm data to any server, for an image without a tap.
 */
class TextOnlyRenderer extends Renderer {
  override link(children: string | ReactNode[], _href: string, styles?: TextStyle): ReactNode {
    return this.text(children, styles);
  }

  override image(_uri: string, alt = ''): ReactNode {
    return this.text(alt, BODY_STYLE);
  }

  override linkImage(_href: string, uri: string, alt?: string): ReactNode {
    return this.image(uri, alt);
  }

  /** The library gives a table no key. */
  override table(...tableArguments: Parameters<Renderer['table']>): ReactNode {
    return <View key={this.getKey()}>{super.table(...tableArguments)}</View>;
  }
}

export const MarkdownText = memo(function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  // A renderer numbers its element keys from its creation, so a new one keeps them stable while text streams.
  const elements = useMarkdown(markdown, { renderer: new TextOnlyRenderer(), styles: MARKDOWN_STYLES });
  return <View>{elements}</View>;
});
