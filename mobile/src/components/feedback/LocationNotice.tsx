import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import type { LocationAccess } from '@/services/location/deviceLocation';
import { openSystemSettings } from '@/services/location/systemSettings';
import { Banner } from './Banner';
import { Notice } from './Notice';

interface LocationProps {
  access: Exclude<LocationAccess, 'precise'>;
  /** A sentence on why this screen needs the position. */
  reason: string;
  onAsk: () => void;
}

interface Explanation {
  glyph: Glyph;
  title: string;
  message: string;
  button: ButtonProps;
}

function useExplanation({ access, reason, onAsk }: LocationProps): Explanation {
  const { t } = useTranslation();
  const explained = (remedy: string, label: string, onPress: () => void): Explanation => ({
    glyph: access === 'unasked' ? MapPin : LocateOff,
    title: t(`location.${access}.title`),
    message: `${reason} ${remedy}`,
    button: { label, onPress },
  });
  if (access === 'unasked') return explained(t('location.unasked.remedy'), t('location.allow'), onAsk);
  if (!openSystemSettings) return explained(t('location.inBrowser'), t('retry'), onAsk);
  const isOffOnIos = access === 'off' && Platform.OS === 'ios';
  const remedy = isOffOnIos ? t('location.offOnIos') : t(`location.${access}.remedy`);
  return explained(remedy, t('location.openSettings'), () => openSystemSettings?.(access));
}

/** Explains what stands between the app and a position, and leads to where that is changed. */
export function LocationNotice(props: LocationProps & { children?: ReactNode }): ReactElement {
  const { button, ...notice } = useExplanation(props);
  return (
    <Notice {...notice}>
      <Button {...button} />
      {props.children}
    </Notice>
  );
}

/** The same, beside content that is usable without a position. */
export function LocationBanner(props: LocationProps): ReactElement {
  const { glyph, message, button } = useExplanation(props);
  return (
    <Banner kind="neutral" glyph={glyph} message={message}>
      <Button kind="secondary" {...button} />
    </Banner>
  );
}
