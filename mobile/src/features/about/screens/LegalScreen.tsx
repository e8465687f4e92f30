import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import type { ScreenProps } from '@/navigation/screenSpec';

const CONTACT = Constants.expoConfig?.extra?.contact as string | undefined;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation('about');
  const page = route.params.page === 'privacy' ? 'privacy' : 'terms';
  return (
    <Page title={t(`${page}.title`)}>
      {Object.values(t(`${page}.parts`, { returnObjects: true })).map(({ title, text }) => (
        <Section key={title} title={title}>
          <Words>{text}</Words>
        </Section>
      ))}
      {CONTACT ? (
        <Section title={t('contact')}>
          <Words selectable>{CONTACT}</Words>
        </Section>
      ) : null}
    </Page>
  );
}
