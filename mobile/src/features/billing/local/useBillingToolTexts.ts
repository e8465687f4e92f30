import { useFormats } from '@/hooks/useFormats';

// Kept out of the app's namespaces, so that a release build holds none of these words.
const TEXTS = {
  en: {
    note: 'Sample prices from the pretend store. Nothing is charged.',
    title: 'Pretend store',
    nextPurchase: 'The next purchase',
    outcome: {
      bought: 'Succeeds',
      cancelled: 'Is cancelled',
      pending: 'Is pending',
      error: 'Fails',
      noAnswer: 'Gets no prices',
      noOffers: 'Is unavailable',
    },
    signIn: 'Sign in to change a subscription.',
    grants: 'Without a purchase',
    grant: { trial: 'Grant a trial', premium: 'Grant Premium' },
    events: 'The latest subscription',
    event: {
      approve: 'Approve',
      decline: 'Decline',
      nearEnd: 'Leave two days',
      renew: 'Renew',
      cancel: 'Stop renewing',
      failPayment: 'Fail a payment',
      hold: 'Put on hold',
      lapse: 'Lapse',
    },
    newShopper: 'Use a new store account',
  },
  cs: {
    note: 'Ukázkové ceny (Sample). Nic se neúčtuje.',
    title: 'Předstíraný obchod',
    nextPurchase: 'Příští nákup',
    outcome: {
      bought: 'Proběhne',
      cancelled: 'Bude zrušen',
      pending: 'Bude čekat',
      error: 'Selže',
      noAnswer: 'Nenačte ceny',
      noOffers: 'Nebude dostupný',
    },
    signIn: 'Chcete-li měnit předplatné, přihlaste se.',
    grants: 'Bez nákupu',
    grant: { trial: 'Udělit zkušební období', premium: 'Udělit Premium' },
    events: 'Poslední předplatné',
    event: {
      approve: 'Schválit',
      decline: 'Neschválit',
      nearEnd: 'Nechat dva dny',
      renew: 'Prodloužit',
      cancel: 'Přestat obnovovat',
      failPayment: 'Zamítnout platbu',
      hold: 'Přerušit',
      lapse: 'Ukončit',
    },
    newShopper: 'Použít nový účet v obchodě',
  },
};

export function useBillingToolTexts(): (typeof TEXTS)['en'] {
  return TEXTS[useFormats().language];
}
