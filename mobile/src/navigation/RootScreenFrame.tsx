import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { IsCoveredContext } from '@/components/ui/Sheet';
import { TapShield } from '@/components/ui/TapShield';
import { WhileFocused } from './WhileFocused';

/** What the tabs as a whole, and each modal, stand in: on iOS each is a view controller of its own. */
export function RootScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const stops = [
      navigation.addListener('transitionStart', ({ data }) => data.closing && setIsCovered(true)),
      navigation.addListener('transitionEnd', ({ data }) => setIsCovered(data.closing)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return (
    <WhileFocused>
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      <TapShield />
    </WhileFocused>
  );
}
