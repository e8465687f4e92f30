import { createContext, useContext, useEffect, useState } from 'react';

/** How a field tells the sheet around it that closing would lose something. */
export const UnsavedTypingContext = createContext<((hasUnsaved: boolean) => void) | undefined>(undefined);

export function useReportedTyping(value: string): void {
  const report = useContext(UnsavedTypingContext);
  const [initial] = useState(value);
  const isChanged = value.trim() !== initial.trim();
  useEffect(() => {
    report?.(isChanged);
    return () => report?.(false);
  }, [report, isChanged]);
}
