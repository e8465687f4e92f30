import type { Monument } from '@castles/core/models/monument';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Heading, Words } from '@/components/ui/Words';
import { useMonumentWords } from '@/hooks/useMonumentWords';

export function MonumentHeading({ monument }: { monument: Monument }): ReactElement {
  return (
    <View>
      <Heading className="text-center">{monument.name}</Heading>
      <Words kind="meta" tone="muted" className="text-center">
        {useMonumentWords().summary(monument)}
      </Words>
    </View>
  );
}
