import { type RefCallback, type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAccess, useWithPremium } from '@/data/plan/useAccess';

type PartName = 'about' | 'practical' | 'gettingThere';

/** A section of Monument Detail that needs Premium. */
export interface LockedPart {
  isLocked: boolean;
  /** Opens the Paywall, and afterwards brings the section into view. */
  unlock: () => void;
  ref: RefCallback<View>;
}

interface LockedParts {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  part(name: PartName): LockedPart;
}

/** `hasPremiumParts` says that they have arrived; only then is it known where a section lies. */
export function useLockedParts(monumentId: string, hasPremiumParts: boolean): LockedParts {
  const { may } = useAccess();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const views = useRef(new Map<PartName, View | null>());
  const [wanted, setWanted] = useState<PartName>();
  const unlocks = {
    practicalInfo: useWithPremium<PartName>(`practicalInfo:${monumentId}`, 'practicalInfo', setWanted),
    gettingThere: useWithPremium<PartName>(`gettingThere:${monumentId}`, 'gettingThere', setWanted),
  };

  useEffect(() => {
    if (!wanted || !hasPremiumParts || !contentRef.current) return;
    views.current
      .get(wanted)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    setWanted(undefined);
  }, [wanted, hasPremiumParts]);

  function part(name: PartName): LockedPart {
    const capability = name === 'gettingThere' ? name : 'practicalInfo';
    return {
      isLocked: !may(capability),
      unlock: () => unlocks[capability](name),
      ref: (view) => void views.current.set(name, view),
    };
  }

  return { scrollRef, contentRef, part };
}
