import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MapTag } from '../types';

export function TagBubble({ text, isStrong }: Pick<MapTag, 'text' | 'isStrong'>): ReactElement {
  const box = isStrong ? 'border-ground bg-ink' : 'border-primary bg-ground';
  return (
    <View
      className={`h-[22px] min-w-[22px] items-center justify-center self-center rounded-full border-[1.5px] px-1.5 ${box}`}
    >
      <Text
        allowFontScaling={false}
        className={`font-heavy text-[12px] ${isStrong ? 'text-ground' : 'text-deep'}`}
      >
        {text}
      </Text>
    </View>
  );
}
