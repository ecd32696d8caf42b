import AxeBuilder from '@axe-core/playwright';
import {test as baseTest, expect, type Page} from '@playwright/test';
import {startServer, type RunningServer} from '../startServer';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each worker has one server. A test fails on a request to another origin, a CSP violation or an uncaught error. */
export const test = baseTest.extend<object, {server: RunningServer}>({
  server: [
    // Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const server = await startServer('build');
      await provide(server);
      await server.stopServer();
    },
    {scope: 'worker'},
  ],

  baseURL: ({server}, provide) => provide(server.url),

  async context({context, server}, provide) {
    const faults: string[] = [];
    context.on('request', request => {
      const {protocol, origin, href} = new URL(request.url());
      if (protocol.startsWith('http') && origin !== server.url) {
        faults.push(`Request to ${href}`);
      }
    });
    context.on('weberror', webError =>
      faults.push(`Uncaught ${webError.error().stack}`),
    );
    await context.addInitScript(() => {
      document.addEventListener(
        'securitypolicyviolation',
        ({blockedURI, violatedDirective, sourceFile}) => {
          throw new Error(
            `${blockedURI} in ${sourceFile} violates ${violatedDirective}`,
          );
        },
      );
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

/** One line for each element of `page` that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  // The default mode opens a second page to support cross-origin frames, which the product does not have.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
  );
}

export {expect};
