import {createTestComment, createTestOrderEvent} from '../../../dev/testing/fixtures';
import {createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {i18n} from '../../locales/i18n';
import {createOrderSheetHtml} from '../print/orderSheetHtml';

function createSheet({order, evaluation, timeline = []}) {
  const fixture = createTestOrderRecords({order: {status: 'submitted', ...order}, evaluation});
  const practice = {name: 'Northgate O&P', address: '', phone: ''};
  return createOrderSheetHtml({order: {...fixture.order, patient: fixture.patient}, timeline, practice}, i18n.t);
}

function createCalfMeasurement(side, value) {
  return {key: 'calfCircumference', name: 'Calf circumference', side, value, unit: 'mm', source: 'manual'};
}

test('prints the left and then the right value of a bilateral measurement', () => {
  const measurements = [createCalfMeasurement('right', 335), createCalfMeasurement('left', 310)];

  const sheet = createSheet({order: {side: 'bilateral'}, evaluation: {side: 'bilateral', measurements}});

  expect(sheet).toMatch(/Left.*Right.*310 mm.*335 mm/s);
});

test('prints markup in the instructions as text', () => {
  const sheet = createSheet({order: {labInstructions: '<b>"Pad"</b>\n=1+1'}});

  expect(sheet).toContain('&lt;b&gt;&quot;Pad&quot;&lt;/b&gt;\n=1+1');
});

test('identifies the patient by initials only', () => {
  const sheet = createSheet({});

  expect(sheet).toContain('M.Á.');
  expect(sheet).not.toContain('Álvarez');
});

test('prints only the comments since the latest submission', () => {
  const timeline = [
    {...createTestComment({body: 'Obsolete remark'}), isComment: true},
    createTestOrderEvent({action: 'submitOrder'}),
    {...createTestComment({body: 'Current correction'}), isComment: true},
  ];

  const sheet = createSheet({timeline});

  expect(sheet).toContain('Current correction');
  expect(sheet).not.toContain('Obsolete remark');
});
