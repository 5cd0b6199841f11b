import { placeKey } from '@/domain/map/placeKey';

import { planImport } from '../../scripts/admin/centres/planImport';
import { readCentreList } from '../../scripts/admin/centres/readCentreList';

const [NORTH, SOUTH, WEST] = ['Север', 'Юг', 'Запад'].map((name) => `${name};ул. Мира, 1;51,19;35,27`);
const parseRows = (extraColumns: string, ...rows: string[]) =>
  readCentreList(Buffer.from([`name;address;lat;lng;${extraColumns}`, ...rows].join('\n'))).centres;
const toStored = ({ fileId, details }) => ({
  details,
  source: { fileId, placeKey: placeKey(details), changedBySupport: false },
});

describe('changed ids', () => {
  const [north, south] = parseRows('id', `${NORTH};1`, `${SOUTH};2`).map(toStored);
  const removedSouth = { ...south, details: null };

  test.each([
    ['RC-1', 'RC-2'],
    ['2', '3'],
    ['2', '1'],
  ])('%s and %s neither duplicate nor restore a centre', (northId, southId) => {
    const { steps } = planImport(parseRows('id', `${NORTH};${northId}`, `${SOUTH};${southId}`), [
      north,
      removedSouth,
    ]);
    expect(steps).toMatchObject([
      { stored: north, outcome: 'updated' },
      { stored: removedSouth, outcome: 'removedBySupport' },
    ]);
  });

  test('a removed centre gets its new id', () => {
    expect(planImport(parseRows('id', `${SOUTH};RC-2`), [removedSouth]).idChanges).toEqual([
      { stored: removedSouth, fileId: 'RC-2' },
    ]);
  });

  test('a centre that is not in the file loses an id that another centre now has', () => {
    expect(planImport(parseRows('id', `${SOUTH};1`), [north, south]).idChanges).toEqual([
      { stored: north, fileId: null },
    ]);
  });

  test('a renamed centre is matched by its id', () => {
    expect(planImport(parseRows('id', `${WEST};1`), [north]).steps).toMatchObject([
      { stored: north, outcome: 'updated' },
    ]);
  });
});

describe('optional columns', () => {
  const stored = parseRows('type;country;phone;hours', `${NORTH};офис;RU;89000001001;10–19`).map(toStored);

  test('absent or unrecognised columns keep the stored values', () => {
    expect(planImport(parseRows('Связь', `${NORTH};89000001002`), stored).steps).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  test('an empty cell clears only its own field', () => {
    const [{ listed }] = planImport(parseRows('hours', `${NORTH};`), stored).steps;
    expect(listed.details).toEqual({ ...stored[0].details, hours: null });
  });
});
