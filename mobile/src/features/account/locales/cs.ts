export const cs = {
  guest: {
    title: 'Mějte deník v bezpečí',
    message:
      'Bezplatný účet zálohuje vaše návštěvy a přenese je do dalších zařízení. Ty z tohoto telefonu si vezmete s sebou.',
    action: 'Přihlásit se',
  },
  refused: {
    title: 'Přihlášení skončilo',
    message: 'Deník zůstává v tomto telefonu. Přihlaste se ke stejnému účtu a zálohování bude pokračovat.',
    action: 'Znovu se přihlásit',
  },
  provider: { email: 'E-mailový účet', google: 'Účet Google', apple: 'Účet Apple' },
  language: 'Jazyk',
  transfer: { title: 'Vaše data', import: 'Importovat návštěvy', export: 'Exportovat deník' },
  links: {
    title: 'Další',
    blocked: 'Zablokovaní lidé',
    sources: 'Zdroje a licence',
    terms: 'Podmínky užívání',
    privacy: 'Soukromí',
  },
  name: {
    change: 'Změnit jméno',
    label: 'Zobrazované jméno',
    about: 'Ostatní ho uvidí u vašich zápisů v návštěvní knize a u veřejných seznamů.',
    invalid: 'Použijte nejvýše {{max}} znaků, z toho aspoň jedno písmeno nebo číslici.',
    offensive: 'Jméno může vidět kdokoli, vynechte prosím hrubá slova.',
  },
  signIn: {
    title: 'Přihlášení',
    email: 'E-mailová adresa',
    emailInvalid: 'Zadejte adresu ve tvaru eva@example.org.',
    sendLink: 'Poslat odkaz',
    or: 'nebo',
    continueWith: { google: 'Pokračovat přes Google', apple: 'Pokračovat přes Apple' },
    consent: 'Přihlášením přijímáte podmínky užívání.',
    sentTitle: 'Podívejte se do pošty',
    sentMessage:
      'Na adresu {{email}} jsme poslali odkaz. Otevřete ho do {{minutes}} minut v tomto zařízení. Pokud nedorazí, zkuste složku s nevyžádanou poštou.',
    sendAgain: 'Poslat znovu',
    otherWay: 'Použít jinou adresu nebo způsob',
    finishing: 'Přihlašujeme vás…',
    done: 'Přihlášení proběhlo',
    failure: {
      bad_proof: 'Odkaz vypršel, už byl použit, nebo patří jinému zařízení. Nechte si poslat nový.',
      other_device:
        'Odkaz funguje jednou a jen v zařízení, které o něj požádalo. Otevřete ho tam, nebo si zde nechte poslat nový.',
      provider_failed: 'Přihlášení se nepodařilo ověřit. Zkuste to znovu, nebo použijte e-mail.',
      mail_failed: 'E-mail se nepodařilo odeslat. Zkuste to za chvíli.',
      mail_refused: 'Tato adresa poštu nepřijímá. Zkontrolujte, zda v ní není překlep.',
    },
  },
  otherAccount: {
    title: 'Telefon už je přihlášený',
    link: 'Pokud otevřený odkaz patří jinému účtu, můžete na něj přepnout.',
    stay: 'Ponechat tento účet',
    switch: 'Přepnout účet',
    unsent:
      'Přihlašujete se k jinému účtu. Co není zálohované, patří účtu {{account}}. Zůstane to v telefonu skryté, dokud se tu k němu znovu nepřihlásíte.',
    anyway: 'Přesto přepnout',
  },
  signOut: {
    action: 'Odhlásit se',
    unsentTitle_one: '{{count, number}} změna není zálohovaná',
    unsentTitle_few: '{{count, number}} změny nejsou zálohované',
    unsentTitle_other: '{{count, number}} změn není zálohováno',
    unsentMessage:
      'Co není zálohované, zůstane v tomto telefonu a odešle se, až se tu k tomuto účtu znovu přihlásíte. Pokud aplikaci do té doby odstraníte, přijdete o to.',
    anyway: 'Přesto se odhlásit',
    stay: 'Neodhlašovat',
    done: 'Odhlášení proběhlo',
  },
  deletion: {
    action: 'Smazat účet',
    title: 'Smazat váš účet?',
    message:
      'Vaše návštěvy, fotky, seznamy a zápisy v návštěvní knize ihned odstraníme z našeho serveru i z tohoto telefonu. Vaše další zařízení je smažou při příštím připojení. Nelze to vrátit; chcete-li si nechat kopii, deník nejdřív exportujte.',
    subscription:
      'Smazáním účtu se předplatné neruší. Pokud není zrušené v App Storu nebo na Google Play, obchod vám ho bude dál účtovat.',
    confirm: 'Smazat vše',
    done: 'Účet je smazán',
    unconfirmed: 'Smazání se nepotvrdilo, účet tedy možná stále existuje.',
  },
  deleted: {
    title: 'Váš účet byl smazán',
    earlierTitle: 'Dřívější účet byl smazán',
    message:
      'Jeho návštěvy, fotky a seznamy už nejsou ani v tomto telefonu. Návštěvy, které tu byly zaznamenány až po smazání, v deníku zůstávají.',
    understood: 'Rozumím',
  },
};
