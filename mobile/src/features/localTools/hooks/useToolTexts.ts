import { useFormats } from '@/hooks/useFormats';

// Kept out of the app's namespaces, so that a release build holds none of these words.
const TEXTS = {
  en: {
    title: 'Local tools',
    about: 'Pretend a position, a server fault or a purchase',
    position: 'Position',
    standAt: 'Find a monument to stand at',
    real: 'The device’s own position is used.',
    pretending: (name: string) => `Pretending to be at ${name}.`,
    distance: 'Distance from it',
    accuracy: 'Accuracy',
    stop: 'Use the real position',
    record: 'Open the monument',
    server: 'Server',
    fault: { none: 'Working', offline: 'Offline', slow: 'Slow', refusing: 'Refusing' },
  },
  cs: {
    title: 'Místní nástroje',
    about: 'Předstírejte polohu, výpadek serveru nebo nákup',
    position: 'Poloha',
    standAt: 'Najděte památku, u které stojíte',
    real: 'Používá se skutečná poloha zařízení.',
    pretending: (name: string) => `Předstíraná poloha: ${name}.`,
    distance: 'Vzdálenost od ní',
    accuracy: 'Přesnost',
    stop: 'Použít skutečnou polohu',
    record: 'Otevřít památku',
    server: 'Server',
    fault: { none: 'Funguje', offline: 'Nedostupný', slow: 'Pomalý', refusing: 'Odmítá' },
  },
};

export function useToolTexts(): (typeof TEXTS)['en'] {
  return TEXTS[useFormats().language];
}
