import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';

interface TallyRowProps {
  name: string;
  figure: string;
  /** Below the bar. */
  detail?: string;
  /** From 0 to 1. */
  share: number;
  picture?: ReactNode;
  /** Without it, the row shows that nothing is left. */
  onPress: (() => void) | undefined;
}

const ROW = 'min-h-11 flex-row items-center gap-3 px-3 py-2.5';

export function TallyRow({ name, figure, detail, share, picture, onPress }: TallyRowProps): ReactElement {
  const spoken = [name, figure, detail].filter(Boolean).join(', ');
  const content = (
    <>
      {picture}
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Words kind="strong" className="max-w-full">
            {name}
          </Words>
          <Words kind="label" tone="quiet" className="max-w-full">
            {figure}
          </Words>
        </View>
        <Bar share={share} />
        {detail ? (
          <Words kind="meta" tone="muted">
            {detail}
          </Words>
        ) : null}
      </View>
      <Icon glyph={onPress ? ChevronRight : CircleCheck} size={18} color={onPress ? 'muted' : 'primary'} />
    </>
  );
  return onPress ? (
    <Tappable role="button" aria-label={spoken} onPress={onPress} className={`${ROW} active:bg-well`}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={spoken} className={ROW}>
      {content}
    </View>
  );
}

export function TallyCard({ children }: { children: ReactNode }): ReactElement {
  return <View className="overflow-hidden rounded-card border border-line py-1">{children}</View>;
}
