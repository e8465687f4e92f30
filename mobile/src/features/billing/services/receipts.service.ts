import { ReceiptRefusal, submitReceipt } from '@castles/core/api/billing';
import { grantsPremium, type Receipt } from '@castles/core/models/plan';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import type { ReceiptOutcome } from '../types';
import { adoptStatus } from '@/data/plan/planCache.service';
import { updatePlan } from '@/data/plan/planState';
import { forgetReceipt, keepReceipt, readUnsentReceipts } from '@/data/plan/receiptStore';
import { logError } from '@/services/errors/logError';
import { storeAdapter } from './storeAdapter';

/** The server's verdict on a receipt of the current user's. Throws where there is none yet. */
export async function presentReceipt(receipt: Receipt): Promise<Exclude<ReceiptOutcome, 'unsent'>> {
  const owner = currentOwner();
  try {
    const { state, status } = await callServer(submitReceipt, { body: receipt });
    adoptStatus(owner, status);
    if (state === 'pending') return 'pending';
    return grantsPremium(state) && status.entitlement !== 'free' ? 'granted' : 'inactive';
  } catch (error) {
    const code = error instanceof CallFailure && error.code;
    if (code === ReceiptRefusal.otherAccount) return 'otherAccount';
    if (code === ReceiptRefusal.invalid) return 'invalid';
    throw error;
  }
}

async function send(owner: Owner, receipt: Receipt): Promise<ReceiptOutcome> {
  if (owner !== currentOwner()) return 'unsent';
  const outcome = await presentReceipt(receipt).catch((error: unknown) => {
    logError('sending a receipt', error);
    return 'unsent' as const;
  });
  if (outcome === 'unsent') return outcome;
  await forgetReceipt(phoneDatabase, owner, receipt);
  // What is left unfinished, the store delivers again.
  if (outcome !== 'invalid' && outcome !== 'pending') {
    await storeAdapter?.finish?.(receipt).catch((error: unknown) => logError('finishing a purchase', error));
  }
  return outcome;
}

async function showUnsent(owner: Owner): Promise<void> {
  const hasUnsentReceipt = (await readUnsentReceipts(phoneDatabase, owner)).length > 0;
  if (owner === currentOwner()) updatePlan({ hasUnsentReceipt });
}

/** Writes a new receipt down before sending it, so that it outlives a lost connection or a restart. */
export async function deliverReceipt(owner: Owner, receipt: Receipt): Promise<ReceiptOutcome> {
  // A full disk must not keep a paid purchase from the server.
  await keepReceipt(phoneDatabase, owner, receipt).catch((error: unknown) =>
    logError('keeping a receipt', error),
  );
  const outcome = await send(owner, receipt);
  await showUnsent(owner);
  return outcome;
}

export async function resendReceipts(): Promise<void> {
  const owner = currentOwner();
  for (const receipt of await readUnsentReceipts(phoneDatabase, owner)) await send(owner, receipt);
  await showUnsent(owner);
}
