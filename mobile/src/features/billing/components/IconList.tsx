import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';

interface IconListProps {
  label: string;
  glyph: Glyph;
  color: 'primary' | 'muted';
  items: readonly { title: string; detail?: string }[];
}

export function IconList({ label, glyph, color, items }: IconListProps): ReactElement {
  return (
    <View role="list" aria-label={label} className="gap-1.5 py-1">
      {items.map(({ title, detail }) => (
        <View key={title} accessible role="listitem" className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon glyph={glyph} size={18} color={color} />
          </View>
          <View className="flex-1">
            <Words>{title}</Words>
            {detail ? (
              <Words kind="meta" tone="muted">
                {detail}
              </Words>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}
