export const cs = {
  title: 'Hledat',
  field: 'Název nebo obec',
  recent: 'Nedávno hledané',
  notable: 'Významná místa',
  nearMisses: 'Přesná shoda není. Nehledáte některou z těchto památek?',
  none: 'Nic jsme nenašli',
  tryOther: 'Zkontrolujte překlepy, nebo zkuste nejbližší město.',
};
