type Triple = [number, number, number];

const LUMINANCE: Triple = [0.2126, 0.7152, 0.0722];

/** Matrices on linear RGB. The three dichromacies are those of Machado, Oliveira and Fernandes (2009) at full severity. */
export const VISIONS = {
  'Full colour vision': [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  Protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  Deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  Tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
  'No colour': [LUMINANCE, LUMINANCE, LUMINANCE],
} satisfies Record<string, Triple[]>;
export type Vision = keyof typeof VISIONS;

function linear(hex: string): Triple {
  return [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }) as Triple;
}

const dot = (a: Triple, b: Triple): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** How a `#RRGGBB` colour looks with that vision. */
export function seenWith(vision: Vision, hex: string): string {
  const channels = (VISIONS[vision] as Triple[]).map((row) => {
    const light = Math.min(1, Math.max(0, dot(row, linear(hex))));
    const value = light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;
    return Math.round(value * 255);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** CIE L*, from 0 for black to 100 for white. */
export function lightness(hex: string): number {
  const luminance = dot(LUMINANCE, linear(hex));
  return luminance > 0.008856 ? 116 * Math.cbrt(luminance) - 16 : 903.3 * luminance;
}
