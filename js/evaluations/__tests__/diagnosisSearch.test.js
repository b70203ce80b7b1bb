import {createTestServices} from '../../../dev/testing/createTestServices';
import {createStubAdapter} from '../../../dev/testing/createStubAdapter';
import aliases from '../../../json/diagnosisAliases.json';
import starterCodes from '../../../json/diagnosisCodes.json';
import {createRuntime} from '../../createRuntime';
import {getCodeSetVersion, replaceCodeSet} from '../diagnoses/codeSetRepository';
import {searchDiagnoses} from '../diagnoses/diagnosisSearch';
import {getDiagnosisSide, namesOppositeSide} from '../diagnoses/diagnosisSide';
import {updateCodeSet} from '../diagnoses/useCodeSetUpdate';

const CLINICAL_QUERIES = [
  ['BKA, BK, TTA, transtibial, below knee amputation', 'Z89.511 Z89.512'],
  ['AKA, AK, TFA, transfemoral', 'Z89.611 Z89.612'],
  ['BEA, transradial', 'Z89.211 Z89.212'],
  ['AEA, transhumeral', 'Z89.221 Z89.222'],
  ['TMA, partial foot', 'Z89.431 Z89.432'],
  ['Syme', 'Z89.441 Z89.442'],
  ['CP', 'G80.9 G80.1 G80.2 G80.0'],
  ['CVA, stroke, hemi', 'I69.351 I69.354 I69.353 I69.352'],
  ['drop foot, footdrop', 'M21.371 M21.372'],
  ['CMT, HMSN', 'G60.0'],
  ['PTTD, AAFD', 'M76.821 M76.822 M21.41 M21.42'],
  ['plagio', 'Q67.3'],
  ['brachy', 'Q67.3 M95.2'],
  ['scapho, dolicho', 'Q67.2'],
  ['AIS, scoli', 'M41.124 M41.125 M41.126'],
  ['clubfoot, CTEV', 'Q66.01 Q66.02 Q66.89'],
  ['flatfoot, pes planus', 'M21.41 M21.42 Q66.51 Q66.52'],
  ['PF, plantar fasciitis', 'M67.A01 M67.A02'],
  ['Charcot', 'E11.610 M14.671 M14.672'],
  ['DFU', 'E11.621'],
  ['DPN', 'E11.42'],
  ['knee OA', 'M17.11 M17.12 M17.0'],
  ['ACL', 'S83.511A S83.512A'],
  ['MS', 'G35.D G35.A'],
  ['DMD', 'G71.01'],
  ['ALS', 'G12.21'],
  ['GBS', 'G61.0'],
  ['PPS, post-polio', 'G14'],
  ['spina bifida, myelo', 'Q05.9 Q05.7'],
  ['SCI, para', 'G82.20 G82.22'],
  ['hypotonia, low tone', 'P94.2 M62.89'],
  ['toe walking', 'R26.89'],
  ['equinus', 'M24.571 M24.572 M67.01 M67.02'],
  ['CTS', 'G56.01 G56.02'],
  ['wrist drop', 'M21.331 M21.332'],
  ['torticollis', 'M43.6 Q68.0'],
  ['PVD, PAD', 'I73.9'],
].flatMap(([queries, codes]) => queries.split(', ').map((query) => [query, codes.split(' ')]));

const CODE_SET = {
  version: 'release-1',
  codes: [
    ['G25.71', 'Drug induced akathisia'],
    ['J45.20', 'Mild intermittent asthma, uncomplicated'],
    ['J45.30', 'Mild persistent asthma, uncomplicated'],
    ['T31.0', 'Burns involving less than 10% of body surface'],
    ['Z89.611', 'Absence of right leg above knee, revised label'],
  ],
};

let runtime;

beforeEach(async () => {
  runtime = await createRuntime(createTestServices({apiBaseUrl: 'http://127.0.0.1'}));
});

async function searchCodes(query, side) {
  return (await searchDiagnoses(runtime.database, query, side)).map(({code}) => code);
}

describe('starter list', () => {
  test.each(CLINICAL_QUERIES)('%s ranks %j first', async (query, expectedCodes) => {
    expect((await searchCodes(query)).slice(0, expectedCodes.length)).toEqual(expectedCodes);
  });

  test.each(['z89511', 'Z89.511', ' z89.511 '])('resolves the code spelling %j', async (query) => {
    expect(await searchCodes(query)).toEqual(['Z89.511']);
  });

  test('returns only the billable children of a category code', async () => {
    expect(await searchCodes('Z89.51')).toEqual(['Z89.511', 'Z89.512']);
  });

  test('combines an abbreviation with a side in any order', async () => {
    expect(await searchCodes('left bka')).toEqual(['Z89.512']);
  });

  test('ranks codes of the opposite side last', async () => {
    expect(await searchCodes('bka', 'left')).toEqual(['Z89.512', 'Z89.511']);
  });

  test.each(['', ' . ', '%', '_'])('returns nothing for %j', async (query) => {
    expect(await searchCodes(query)).toEqual([]);
  });

  test('contains every code that an alias names', () => {
    const codes = starterCodes.map(([code]) => code);

    expect(codes).toEqual(expect.arrayContaining(aliases.flatMap((alias) => alias.codes)));
  });
});

describe('full code set', () => {
  beforeEach(() => replaceCodeSet(runtime.database, CODE_SET));

  test('ranks O&P codes before others and omits retired starter codes', async () => {
    expect(await searchCodes('aka')).toEqual(['Z89.611', 'G25.71']);
  });

  test('supplies the label of a starter code', async () => {
    expect(await searchDiagnoses(runtime.database, 'transfemoral')).toEqual([
      {code: 'Z89.611', system: 'ICD-10-CM', label: 'Absence of right leg above knee, revised label'},
    ]);
  });

  test('requires every word in the same code, not only in its category', async () => {
    expect(await searchCodes('intermittent persistent')).toEqual([]);
  });

  test('finds a code outside the starter list by prefix', async () => {
    expect(await searchCodes('j45.3')).toEqual(['J45.30']);
  });

  test('treats a percent sign as text', async () => {
    expect(await searchCodes('10%')).toEqual(['T31.0']);
  });
});

describe('updateCodeSet', () => {
  function stubCodeSetRoute(codeSet) {
    runtime.api.defaults.adapter = createStubAdapter({
      'GET /diagnosis-codes': (_, config) =>
        config.headers.get('If-None-Match') === `"${codeSet.version}"` ? [304, ''] : [200, codeSet],
    });
  }

  test('downloads a version only once', async () => {
    stubCodeSetRoute(CODE_SET);

    const results = [
      await updateCodeSet(runtime.api, runtime.database),
      await updateCodeSet(runtime.api, runtime.database),
    ];

    expect(results).toEqual([true, false]);
  });

  test('replaces the codes of an earlier version', async () => {
    await replaceCodeSet(runtime.database, CODE_SET);
    stubCodeSetRoute({version: 'release-2', codes: [['J45.40', 'Moderate persistent asthma, uncomplicated']]});

    await updateCodeSet(runtime.api, runtime.database);

    expect(await searchCodes('asthma')).toEqual(['J45.40']);
  });

  test('keeps the starter list when the server has no code set', async () => {
    runtime.api.defaults.adapter = createStubAdapter({'GET /diagnosis-codes': () => [204, '']});

    await updateCodeSet(runtime.api, runtime.database);

    expect(await getCodeSetVersion(runtime.database)).toBeNull();
  });
});

describe('diagnosis side', () => {
  test.each([
    ['Foot drop, right foot', 'right'],
    ['Hemiplegia and hemiparesis following cerebral infarction affecting left non-dominant side', 'left'],
    ['Bilateral primary osteoarthritis of knee', null],
    ['Cerebral infarction due to thrombosis of left middle cerebral artery', null],
    ['Cleft palate, unspecified', null],
  ])('%s names %s', (label, expectedSide) => {
    expect(getDiagnosisSide({label})).toBe(expectedSide);
  });

  test.each([
    ['left', true],
    ['right', false],
    ['bilateral', false],
    [null, false],
  ])('a right-side label on a %s evaluation conflicts: %s', (side, expected) => {
    expect(namesOppositeSide({label: 'Foot drop, right foot'}, side)).toBe(expected);
  });
});
