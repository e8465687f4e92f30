import type { BrowserProvider } from '@castles/core/models/user';
import { PROVIDER_LOGOS } from '@castles/core/providerLogos';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Tappable } from '@/components/ui/Tappable';

/** Colours and type are set by each provider's rules for its light button, and not by our theme. */
const LOOKS = {
  google: { borderColor: '#747775', title: { color: '#1F1F1F', fontFamily: 'Roboto_500Medium' } },
  apple: { borderColor: '#000000', title: { color: '#000000', fontWeight: '500' } },
} as const;

export interface ProviderButtonProps {
  provider: BrowserProvider;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isDisabled, onPress }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const [hasFont] = useFonts({ Roboto_500Medium });
  const { borderColor, title } = LOOKS[provider];
  return (
    <Tappable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={{ borderColor }}
      className={`min-h-12 flex-row items-center justify-center gap-3 rounded-control border bg-ground px-4 py-2 active:bg-line ${isDisabled ? 'opacity-50' : ''}`}
    >
      <SvgXml xml={PROVIDER_LOGOS[provider]} width={20} height={20} style={{ flexShrink: 0 }} />
      <Text style={hasFont ? title : { color: title.color }} className="shrink text-center text-heading">
        {t(`signIn.continueWith.${provider}`)}
      </Text>
    </Tappable>
  );
}
