import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { announce } from '@/services/feedback/announce';

/** Tells a screen reader when this text appears or changes, unless its screen is covered. */
export function useAnnouncement(text: string | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (text && screen?.isFocused() !== false) announce(text);
  }, [text, screen]);
}
