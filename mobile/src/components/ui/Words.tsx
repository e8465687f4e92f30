import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const KINDS = {
  display: 'font-heavy text-display',
  title: 'font-heavy text-title',
  heading: 'font-heavy text-heading',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  label: 'font-strong text-meta',
  meta: 'font-regular text-meta',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  quiet: 'text-quiet',
  primary: 'text-primary',
  deep: 'text-deep',
  danger: 'text-danger',
  'danger-deep': 'text-danger-deep',
  success: 'text-success',
  warning: 'text-warning',
  ground: 'text-ground',
};
export type Tone = keyof typeof TONES;

interface WordsProps extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

function AnnouncedText(text: TextProps): ReactElement {
  const parts = Children.toArray(text.children).filter((part) => typeof part !== 'object');
  useAnnouncement(parts.join(''));
  return <Text {...text} />;
}

/** With the role `alert` or `status`, a screen reader says the words when they appear or change. */
export function Words({ kind = 'body', tone = 'ink', className = '', ...text }: WordsProps): ReactElement {
  const Shown = text.role === 'alert' || text.role === 'status' ? AnnouncedText : Text;
  return <Shown className={`${KINDS[kind]} ${TONES[tone]} ${className}`} {...text} />;
}

/** Words that a screen reader can jump to. */
export function Heading({ kind = 'heading', ...words }: WordsProps): ReactElement {
  return <Words role="heading" aria-level={2} kind={kind} {...words} />;
}
