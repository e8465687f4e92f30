import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useCatalogue } from '@/data/catalogue/useCatalogue';
import { MistakeSheet, type MistakeSubject } from './MistakeSheet';

/** The way to tell the curator that a monument, or a car park or stop beside it, is wrong. */
export function ReportMistake(subject: MistakeSubject): ReactElement {
  const { t } = useTranslation('mistakes');
  const { byId } = useCatalogue();
  const [isOpen, setIsOpen] = useState(false);
  const { monumentId, poi } = subject;
  const name = poi ? poi.name || t(`place.${poi.kind}`) : byId(monumentId)?.name;
  return (
    <>
      <Button
        kind="plain"
        glyph={Flag}
        label={t('title')}
        spokenLabel={poi && t('about', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MistakeSheet {...subject} name={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}
