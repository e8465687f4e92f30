import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '@/services/location/deviceLocation';
import { openSystemSettings } from '@/services/location/systemSettings';
import { Button } from '@/components/ui/Button';
import { Notice } from './Notice';

interface LocationNoticeProps {
  access: Exclude<LocationAccess, 'precise'>;
  /** A sentence on why this screen needs the position. */
  reason: string;
  onAsk: () => void;
  children?: ReactNode;
}

/** Explains what stands between the app and a position, and leads to where that is changed. */
export function LocationNotice({ access, reason, onAsk, children }: LocationNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isUnasked = access === 'unasked';
  const remedy = isUnasked || openSystemSettings ? t(`location.${access}.remedy`) : t('location.inBrowser');
  return (
    <Notice
      glyph={isUnasked ? MapPin : LocateOff}
      title={t(`location.${access}.title`)}
      message={`${reason} ${remedy}`}
    >
      {!isUnasked && openSystemSettings ? (
        <Button label={t('location.openSettings')} onPress={openSystemSettings} />
      ) : (
        <Button label={t(isUnasked ? 'location.allow' : 'retry')} onPress={onAsk} />
      )}
      {children}
    </Notice>
  );
}
