import { fold } from '@castles/core/text';

/** Says what is wrong with a cell, in words that follow its quoted value: "is not a number". */
export class CellError extends Error {}

/** Turns a cell's trimmed text, never empty, into a value, or throws CellError. */
export type CellReader<Value> = (text: string) => Value;

/** Text that matches a pattern; `what` finishes the words "is not". */
export function patternCell(pattern: RegExp, what: string): CellReader<string> {
  return (text) => {
    if (!pattern.test(text)) throw new CellError(`is not ${what}`);
    return text;
  };
}

/** A number with a decimal point or a decimal comma. */
export function decimalCell(min: number, max: number): CellReader<number> {
  return (text) => {
    const plain = text.replace(/\s/g, '').replace('−', '-').replace(',', '.');
    if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)) throw new CellError('is not a number');
    const value = Number(plain);
    if (value < min || value > max) throw new CellError(`is not between ${min} and ${max}`);
    return value;
  };
}

/** One of a few values, each with the other words that mean it. Case and diacritics do not matter. */
export function choiceCell<Choice extends string>(words: Record<Choice, string[]>): CellReader<Choice> {
  const choices = Object.keys(words) as Choice[];
  const meanings = new Map(
    choices.flatMap((choice) => [choice, ...words[choice]].map((word) => [fold(word), choice] as const)),
  );
  return (text) => {
    const choice = meanings.get(fold(text));
    if (choice === undefined) throw new CellError(`is not one of ${choices.join(', ')}`);
    return choice;
  };
}

const yesOrNo = choiceCell({
  yes: ['y', 'true', '1', 'x', 'ano', 'pravda'],
  no: ['n', 'false', '0', 'ne', 'nepravda'],
});
export const yesNoCell: CellReader<boolean> = (text) => yesOrNo(text) === 'yes';

export const webAddressCell: CellReader<string> = (text) => {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) throw new CellError('is not an http(s) address');
  return text;
};
