import { getItemAt } from '@/core/arrays';
import type { Athlete } from '@/core/roster/athlete';

// Invented names, combined mechanically.
const GIVEN_NAMES = {
  f: 'Aiko Amara Camille Chiara Elif Fenna Hana Iara Ilgın Inès Isolde Jette Léa Léa Marta Nerea Noor Sanne Vera Żaneta'.split(
    ' ',
  ),
  m: 'Adel Basile Benno Dex Emeka Gaspard Jonas Kenji Lucas Maël Nils Oskar Paulo Quinn Rafa Timéo Ugo Wiktor Yanis Zeno'.split(
    ' ',
  ),
};
const SURNAMES = 'Vornay Öllbrück Tessaly Brival Quillon Brosset Danvik Marrowe Esterlin'.split(
  ' ',
);

export const createSampleAthlete = (index: number, group: string): Athlete => {
  const sex = index % 2 === 0 ? 'f' : 'm';
  const givenName = getItemAt(GIVEN_NAMES[sex], Math.floor(index / 2) % GIVEN_NAMES[sex].length);
  return {
    id: `${group}-${index}`,
    name: `${givenName} ${getItemAt(SURNAMES, (index + 6) % SURNAMES.length)}`,
    group,
    sex,
    birthYear: new Date().getFullYear() - 13 - (index % 3),
  };
};
