import type { TextBlock } from '@castles/core/models/textBlock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CreditLine } from '@/components/ui/CreditLine';
import { Words } from '@/components/ui/Words';

/** Whole paragraphs are shown until about this many characters, and the rest on request. */
const OPENING_CHARACTERS = 280;

export function Description({ text }: { text: TextBlock }): ReactElement {
  const { t, i18n } = useTranslation('monument');
  const [isOpen, setIsOpen] = useState(false);
  const body = text.body.trim();
  const foldAt = body.indexOf('\n', OPENING_CHARACTERS);
  const paragraphs = (isOpen || foldAt < 0 ? body : body.slice(0, foldAt)).split(/\n\s*/);
  return (
    <>
      {text.language !== i18n.language && (
        <Words kind="meta" tone="muted">
          {t(`about.onlyIn.${text.language}`)}
        </Words>
      )}
      {paragraphs.map((paragraph, at) => (
        <Words key={at} selectable accessibilityLanguage={text.language}>
          {paragraph}
        </Words>
      ))}
      <CreditLine credit={text} />
      {foldAt >= 0 && (
        <Button
          kind="secondary"
          label={t(isOpen ? 'about.less' : 'about.more')}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </>
  );
}
