import type { Config } from 'tailwindcss';
import { colors, fonts } from './src/constants/theme';

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56, 64, 72, 80,
];

// Type is in rem and space in px, so a browser's text size scales text alone, as a phone's does.
export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    fontFamily: fonts,
    fontSize: {
      display: ['2rem', '2.5rem'],
      title: ['1.5rem', '1.875rem'],
      heading: ['1.0625rem', '1.375rem'],
      body: ['1rem', '1.375rem'],
      meta: ['0.8125rem', '1.125rem'],
    },
    borderRadius: { none: '0', control: '8px', card: '10px', sheet: '16px', full: '9999px' },
  },
} satisfies Config;
