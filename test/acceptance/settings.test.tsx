import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';

describe('language', () => {
  it.each([
    [['es-MX', 'en-US'], 'Guardados'],
    [['vi-VN', 'es-US'], 'Guardados'],
    [['fr-FR'], 'Saved'],
  ])(
    'defaults from the device languages %j',
    async (languageTags, expectedTabName) => {
      await renderApp({languageTags});

      expect(
        screen.getByRole('tab', {name: expectedTabName}),
      ).toBeOnTheScreen();
    },
  );

  it('switches at once', async () => {
    await renderApp({path: 'more/settings'});

    await pressControl('Español', 'radio');

    expect(
      screen.getByRole('heading', {name: 'Configuración'}),
    ).toBeOnTheScreen();
  });

  it('applies to dates and times after a restart', async () => {
    const {storedEntries} = await renderApp({path: 'more/settings'});
    await pressControl('Español', 'radio');
    screen.unmount();

    await renderApp({path: 'site/r_1', storedEntries});

    expect(
      await screen.findByText('Verificado el 14 de dic de 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByText('9 a.m. – 1 p.m.')).toBeOnTheScreen();
  });
});

describe('helplines', () => {
  it.each([
    ['en-US', 'Call 211', 'tel:211'],
    ['en-US', 'Hunger Hotline', 'tel:+18663486479'],
    ['es-US', 'Línea contra el hambre', 'tel:+18778426273'],
  ])('in %s, "%s" dials %s', async (languageTag, name, expectedUrl) => {
    const {services} = await renderApp({
      path: 'more',
      languageTags: [languageTag],
    });

    await pressControl(name);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

it('states that there is no account and that the location is never stored', async () => {
  await renderApp({path: 'more/settings'});

  await pressControl(/^Privacy/);

  expect(
    await screen.findByRole('heading', {name: 'No account'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {
      name: 'Your location is never stored on a server',
    }),
  ).toBeOnTheScreen();
});

it('links to the website version', async () => {
  const {services} = await renderApp({path: 'more/settings'});

  await pressControl('Also on the web: food.example');

  expect(services.links.openWebsite).toHaveBeenCalledWith(
    'https://food.example',
  );
});
