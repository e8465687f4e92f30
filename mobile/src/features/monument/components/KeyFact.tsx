import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, Words } from '@/components/ui/Words';

interface KeyFactProps {
  symbol: ReactElement;
  text: string;
  tone?: Tone;
  detail?: string;
  detailTone?: Tone;
}

/** One of the few lines under the name that decide whether to go. */
export function KeyFact({ symbol, text, tone, detail, detailTone = 'muted' }: KeyFactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 py-1">
      <View className="w-7 items-center">{symbol}</View>
      <View className="flex-1">
        <Words kind="strong" tone={tone}>
          {text}
        </Words>
        {detail ? (
          <Words kind="meta" tone={detailTone}>
            {detail}
          </Words>
        ) : null}
      </View>
    </View>
  );
}
