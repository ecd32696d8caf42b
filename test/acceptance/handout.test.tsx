import {screen} from '@testing-library/react-native';
import {buildResource} from '../factories';
import {buildSavedEntries, pressControl, renderApp} from '../renderApp';

function buildResources(count) {
  return Array.from({length: count}, (_, index) =>
    buildResource({id: `r_${index}`, name: `Pantry ${index}`}),
  );
}

async function renderHandout(resources, options) {
  const device = await renderApp({
    path: 'saved',
    resources,
    storedEntries: buildSavedEntries(...resources),
    ...options,
  });
  await pressControl(/^Handout/);
  return device;
}

it('shares only the picked resources', async () => {
  const {services} = await renderHandout(buildResources(3));

  await pressControl(/Pantry 1/, 'checkbox');
  await pressControl('Share');

  expect(
    services.shareText.mock.lastCall[0].message.match(/Pantry \d/g),
  ).toEqual(['Pantry 1']);
});

it('writes the handout in Spanish while the app stays in English', async () => {
  const {services} = await renderHandout([
    buildResource({audience: 'seniors'}),
  ]);

  await pressControl('Español', 'radio');
  await pressControl('Pick all');
  await pressControl('Share');

  expect(services.shareText.mock.lastCall[0].message).toContain(
    'Horario: Martes: 9 a.m. – 1 p.m.\nQuién puede ir: Solo adultos mayores',
  );
});

it('holds at most ten resources', async () => {
  const printHandout = jest.fn(async () => {});
  await renderHandout(buildResources(12), {serviceOverrides: {printHandout}});

  await pressControl('Pick the first 10');
  await pressControl('Print');

  expect(printHandout.mock.lastCall[0].entries).toHaveLength(10);
});

it('asks for a selection before sharing', async () => {
  const {services} = await renderHandout(buildResources(1));

  await pressControl('Share');

  expect(screen.getByText('Pick at least one site first.')).toBeOnTheScreen();
  expect(services.shareText).not.toHaveBeenCalled();
});

it('does not offer a closed resource', async () => {
  await renderHandout([buildResource({status: 'closed'})]);

  expect(await screen.findByText('No sites to pick from')).toBeOnTheScreen();
});

it('has no Print button where printing is not supported', async () => {
  await renderHandout(buildResources(1));
  await screen.findByRole('button', {name: 'Share'});

  expect(screen.queryByRole('button', {name: 'Print'})).toBeNull();
});
