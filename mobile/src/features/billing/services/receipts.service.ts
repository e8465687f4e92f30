import { ReceiptRefusal, submitReceipt } from '@castles/core/api/billing';
import { grantsPremium, type Receipt } from '@castles/core/models/plan';
import { callServer } from '@/data/session/callServer';
import { CallFailure } from '@/services/api/failure';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import type { Owner } from '@/data/session/owner';
import { currentOwner } from '@/data/session/sessionStore';
import type { ReceiptOutcome } from '../types';
import { adoptStatus } from '@/data/plan/planCache.service';
import { usePlanState } from '@/data/plan/planState';
import { storeAdapter } from './storeAdapter';

const unsentReceipts = (owner: Owner): Promise<Receipt[]> =>
  phoneDatabase.all('SELECT store, proof FROM unsent_receipts WHERE owner = ?', owner);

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
  const outcome = await presentReceipt(receipt).catch(() => 'unsent' as const);
  if (outcome === 'unsent') return outcome;
  await phoneDatabase.run(
    'DELETE FROM unsent_receipts WHERE owner = ? AND store = ? AND proof = ?',
    owner,
    receipt.store,
    receipt.proof,
  );
  // What is left unfinished, the store delivers again.
  if (outcome !== 'invalid' && outcome !== 'pending')
    await storeAdapter?.finish?.(receipt).catch(() => undefined);
  return outcome;
}

async function showUnsent(owner: Owner): Promise<void> {
  const hasUnsentReceipt = (await unsentReceipts(owner)).length > 0;
  if (owner === currentOwner()) usePlanState.setState({ hasUnsentReceipt });
}

/** Writes a new receipt down before sending it, so that it outlives a lost connection or a restart. */
export async function deliverReceipt(owner: Owner, receipt: Receipt): Promise<ReceiptOutcome> {
  await phoneDatabase
    .run('INSERT OR IGNORE INTO unsent_receipts VALUES (?, ?, ?)', owner, receipt.store, receipt.proof)
    // A full disk must not keep a paid purchase from the server.
    .catch(() => undefined);
  const outcome = await send(owner, receipt);
  await showUnsent(owner);
  return outcome;
}

export async function resendReceipts(): Promise<void> {
  const owner = currentOwner();
  for (const receipt of await unsentReceipts(owner)) await send(owner, receipt);
  await showUnsent(owner);
}
