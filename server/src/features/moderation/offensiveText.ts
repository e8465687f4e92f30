import { OFFENSIVE_TEXT } from '@castles/core/api/moderation';
import { hasOffensiveWord } from '@castles/core/wordFilter';
import { Refusal } from '../../http/errors';

export function refuseOffensiveText(text: string): void {
  if (hasOffensiveWord(text)) {
    throw new Refusal(400, OFFENSIVE_TEXT, 'Text that others can read must not hold an offensive word');
  }
}
