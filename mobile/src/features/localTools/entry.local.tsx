import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { Route } from '@/constants/routes';
import type { ScreenSpec } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { useToolTexts } from './hooks/useToolTexts';
import { LocalToolsScreen } from './screens/LocalToolsScreen';

export const LOCAL_SCREENS: readonly ScreenSpec[] = [
  { name: Route.LocalTools, component: LocalToolsScreen, path: 'tools', tab: Route.Account },
];

export function LocalToolsLink(): ReactNode {
  const texts = useToolTexts();
  return (
    <LinkRow glyph={Wrench} title={texts.title} detail={texts.about} onPress={() => goTo(Route.LocalTools)} />
  );
}
