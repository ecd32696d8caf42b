import {findAccessibilityViolations} from '../fixtures';
import {expect, test} from './backOfficeFixtures';

const VARIANTS = {
  'light and wide': {},
  'dark and narrow': {colorScheme: 'dark', viewport: {width: 360, height: 740}},
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(() => {
    test.use(options);

    test(`no screen violates WCAG 2.2 AA when ${variantName}`, async ({
      page,
      backOffice,
    }) => {
      test.slow();
      const {id} = await backOffice.addResource({name: 'Poplar Pantry'});
      await backOffice.openReview(
        await backOffice.addSuggestion({
          resourceId: id,
          changes: {address: {line1: '48 Linden Ave'}, hours: []},
          flags: ['not_free'],
          note: 'They have moved.',
        }),
      );
      const getLink = name =>
        page.getByRole('navigation').getByRole('link', {name});
      // Each control opens the screen that has the heading beside it.
      const steps = [
        [backOffice.getButton('Edit first'), 'Edit the suggestion'],
        [backOffice.getButton('Cancel'), 'Pin'],
        [backOffice.getButton('Whole listing'), 'History'],
        [backOffice.getButton('Edit'), 'Edit Poplar Pantry'],
        [getLink('Listings'), 'Listings'],
        [getLink('Needs a call'), 'Needs a call'],
        [getLink('Data'), 'Import a list'],
        [backOffice.getButton('Account'), 'Account'],
      ];

      for (const [control, heading] of steps) {
        await control.click();
        await expect(
          page.getByRole('heading', {name: heading, exact: true}),
        ).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        expect
          .soft(await findAccessibilityViolations(page), heading)
          .toEqual([]);
      }
    });
  });
}
