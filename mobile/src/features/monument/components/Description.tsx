import type { TextBlock } from '@castles/core/models/textBlock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CreditLine } from '@/components/ui/CreditLine';
import { Words } from '@/components/ui/Words';

/** Whole paragraphs are shown until about this many characters, and the rest on request. */
const OPENING_CHARACTERS = 280;

interface DescriptionProps {
  text: TextBlock;
  /** It comes from a copy saved in another language, so nobody knows whether there is one in this. */
  isOfOtherLanguage: boolean;
}

export function Description({ text, isOfOtherLanguage }: DescriptionProps): ReactElement {
  const { t, i18n } = useTranslation('monument');
  const [isOpen, setIsOpen] = useState(false);
  const body = text.body.trim();
  const foldAt = body.indexOf('\n', OPENING_CHARACTERS);
  const paragraphs = (isOpen || foldAt < 0 ? body : body.slice(0, foldAt)).split(/\n\s*/);
  return (
    <>
      {text.language !== i18n.language && (
        <Words kind="meta" tone="muted">
          {t(`about.${isOfOtherLanguage ? 'savedIn' : 'onlyIn'}.${text.language}`)}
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
