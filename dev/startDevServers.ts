import {setTimeout} from 'node:timers/promises';
import concurrently from 'concurrently';

const WEBSITE_URL = 'http://localhost:5173';
const HEALTH_URL = 'http://127.0.0.1:3000/health';
const POLL_INTERVAL_MS = 500;

async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

async function printAddresses(): Promise<void> {
  await Promise.all([HEALTH_URL, WEBSITE_URL].map(waitForUrl));
  console.log(`
  Website        ${WEBSITE_URL}/
  Phone preview  ${WEBSITE_URL}/dev/
  Back office    ${WEBSITE_URL}/admin
`);
}

const {result} = concurrently(
  [
    {name: 'server', command: 'npm run dev --prefix server'},
    {name: 'metro', command: 'react-native start --no-interactive'},
    {name: 'vite', command: 'vite --logLevel warn'},
  ],
  {killOthersOn: ['failure'], prefixColors: 'auto'},
);
result.catch(() => process.exit(1));
printAddresses();
