import type { MonumentDetail } from '@castles/core/api/monument';
import { POI_KINDS } from '@castles/core/models/poi';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Glyph } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { usePremiumUnconfirmed } from '@/data/plan/useAccess';
import { GettingTherePlaces } from '@/features/gettingThere/sections/GettingTherePlaces';
import { BackgroundFacts } from '../components/BackgroundFacts';
import { Description } from '../components/Description';
import { PracticalFacts } from '../components/PracticalFacts';
import type { LockedPart } from '../hooks/useLockedParts';

interface SectionProps {
  detail: MonumentDetail;
  part: LockedPart;
}

interface PremiumSectionProps extends SectionProps {
  title: string;
  /** What Premium would show here; none where that is nothing. */
  teaser: { glyph: Glyph; title: string; detail: string } | undefined;
  children: ReactNode;
}

/** A subscriber who is only offline too long is given the reason above, and no sales line. */
function PremiumSection({ detail, part, title, teaser, children }: PremiumSectionProps): ReactElement | null {
  const isUnconfirmed = usePremiumUnconfirmed();
  const locked = teaser && !isUnconfirmed && <LinkRow isLocked {...teaser} onPress={part.unlock} />;
  const content = part.isLocked ? locked : detail.isComplete && children;
  if (!content) return null;
  return (
    <View ref={part.ref} collapsable={false}>
      <Section title={title}>{content}</Section>
    </View>
  );
}

export function AboutSection(props: SectionProps & { isOfOtherLanguage: boolean }): ReactElement | null {
  const { t } = useTranslation('monument');
  const { available, description } = props.detail;
  if (!available.description && !available.background) return null;
  const teaser = available.description
    ? { title: t('about.teaser'), detail: t('about.teaserDetail') }
    : { title: t('about.factsTeaser'), detail: t('about.factsTeaserDetail') };
  return (
    <PremiumSection {...props} title={t('about.title')} teaser={{ glyph: BookOpen, ...teaser }}>
      {description && <Description text={description} isOfOtherLanguage={props.isOfOtherLanguage} />}
      {available.background && <BackgroundFacts detail={props.detail} />}
    </PremiumSection>
  );
}

export function GettingThereSection(props: SectionProps): ReactElement {
  const { t } = useTranslation('gettingThere');
  const counts = props.detail.available.pois;
  const [first, second] = POI_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(`teaser.${kind}`, { count: counts[kind] }),
  );
  const title = second ? t('teaser.two', { first, second }) : t('teaser.one', { first });
  const teaser = first ? { glyph: Signpost, title, detail: t('teaser.detail') } : undefined;
  return (
    <PremiumSection {...props} title={t('title')} teaser={teaser}>
      <GettingTherePlaces detail={props.detail} />
    </PremiumSection>
  );
}

export function PracticalSection(props: SectionProps): ReactElement | null {
  const { t } = useTranslation('monument');
  const names = props.detail.available.facts.map((fact) => t(`practical.${fact}`));
  if (names.length === 0) return null;
  const title = names.map((name, at) => (at ? name.toLowerCase() : name)).join(', ');
  return (
    <PremiumSection
      {...props}
      title={t('practical.title')}
      teaser={{ glyph: Clock, title, detail: t('practical.teaserDetail') }}
    >
      <PracticalFacts detail={props.detail} />
    </PremiumSection>
  );
}
