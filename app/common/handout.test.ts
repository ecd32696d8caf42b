import {buildResource, TEST_TIME} from '../../test/factories';
import {createI18n} from '../i18n/createI18n';
import {buildHandout, formatHandout} from './handout';

function formatResources(...overridesList) {
  const context = {
    t: createI18n('en').getFixedT('en'),
    timeMs: Date.parse(TEST_TIME),
    websiteUrl: 'https://food.example',
  };
  return formatHandout(buildHandout(overridesList.map(buildResource), context));
}

it('gives the coordinates when line1 is empty', () => {
  const address = {line1: '', city: '', state: 'OH', zip: ''};

  expect(formatResources({address})).toContain(
    'No street listed (OH). On a map: 39.76470, -84.19160',
  );
});

it('points to 211 for an old listing without a phone', () => {
  expect(
    formatResources({lastVerified: '2024-01-01', phone: undefined}),
  ).toContain('Ask 211 first.');
});

it('credits each source once', () => {
  const [bank, city] = [
    {source: {name: 'Valley Food Bank'}},
    {source: {name: 'City list'}},
  ];

  expect(formatResources(bank, city, bank)).toMatch(
    /Source: Valley Food Bank; City list$/,
  );
});

it('shows hoursNote in place of unknown hours', () => {
  expect(
    formatResources({hours: [], hoursNote: 'Every other Friday'}),
  ).toContain('Hours: Every other Friday');
});
