export const cs = {
  contact: 'Kdo službu provozuje',
  sources: {
    title: 'Zdroje a licence',
    intro:
      'Aplikace stojí na otevřených datech. Fotky pocházejí z Wikimedia Commons; u každé fotky, textu, akce i zastávky je uveden jejich původ. Podkladovou mapu v telefonu dodává Google.',
    gives: {
      openStreetMap: 'Památky, otevírací doba, vstupné, parkoviště, zastávky a vyhlídky',
      starter: 'Výchozí katalog: názvy, polohy, letopočty, návštěvnost, vstupné, odkazy a autoři fotek',
      openStops: 'Zastávky u památek',
      otherStops: 'Další zastávky a nádraží, jako údaje od vydavatelů, kteří licenci neuvádějí',
      cadastre: 'Kraje a obce',
      heritage: 'Katalogová čísla a národní kulturní památky',
      wikipedia: 'Popisy, zkrácené na úvod článku',
      outlines: 'Obrysy krajů',
      typeface: 'Písmo',
      icons: 'Ikony',
    },
  },
  terms: {
    title: 'Podmínky užívání',
    parts: {
      guide: {
        title: 'Průvodce, ne záruka',
        text: 'Údaje pocházejí z otevřených zdrojů a nemusejí být aktuální. Značka v mapě není svolením ke vstupu: respektujte soukromý majetek a na zříceninách buďte opatrní.',
      },
      premium: {
        title: 'Premium',
        text: 'Premium je měsíční nebo roční předplatné, které účtuje App Store nebo Google Play. Každý účet má nárok na jedno 14denní zkušební období zdarma. Předplatné se obnovuje, dokud ho v obchodě nezrušíte, nejpozději 24 hodin před koncem období. Smazáním aplikace ani účtu se nezruší. Po jeho skončení vám zůstanou všechny návštěvy, fotky i seznamy.',
      },
      writing: {
        title: 'Co zveřejníte',
        text: 'Zápisy v knize návštěv a veřejné seznamy vidí ostatní spolu s vaším zobrazovaným jménem. Zveřejněním přijímáte tyto podmínky. Urážlivý, nenávistný, sexuální či nezákonný obsah ani reklamu netolerujeme. Kdokoli může příspěvek nahlásit nebo jeho autora zablokovat. Co podmínky porušuje, skryjeme.',
      },
      open: {
        title: 'Otevřený obsah zůstává otevřený',
        text: 'Pro texty, fotky a mapová data platí jejich vlastní licence, ať Premium máte, nebo ne. Tyto podmínky neomezují nic, co vám tyto licence dovolují.',
      },
    },
  },
  privacy: {
    title: 'Ochrana soukromí',
    parts: {
      position: {
        title: 'Vaše poloha',
        text: 'Čteme ji jen tehdy, když máte aplikaci otevřenou, a pracujeme s ní ve vašem telefonu. Ukládá se jedině poloha v okamžiku zápisu návštěvy. Nikomu dalšímu se nezobrazuje. K hlášení chyby můžete svou polohu přiložit; hlášení ukládáme bez vazby na účet a po vyřízení z něj text i polohu mažeme.',
      },
      guest: {
        title: 'Bez účtu',
        text: 'Návštěvy a oblíbená místa zůstávají ve vašem telefonu. Náš server vám posílá památky, fotky a akce. Mapu v telefonu vykresluje Google podle vlastních zásad ochrany soukromí.',
      },
      account: {
        title: 'S účtem',
        text: 'Na serveru uchováváme váš e-mail nebo identifikátor od Googlu či Applu, zobrazované jméno, návštěvy, poznámky, fotky, seznamy, zápisy v knize návštěv, nahlášení, zablokované autory a období předplatného, u přihlášení přes Apple také token pro jeho odvolání. Z fotek odstraňujeme polohu a vidíte je jen vy. Nepoužíváme reklamu ani analytiku.',
      },
      deletion: {
        title: 'Smazání',
        text: 'Smazáním účtu v záložce Účet to vše ihned odstraníte ze serveru i z tohoto telefonu. Ze záloh serveru údaje zmizí do 30 dnů. Vaše další telefony svou kopii smažou, jakmile se příště připojí.',
      },
    },
  },
};
