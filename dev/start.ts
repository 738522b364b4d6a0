import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';

const ports = { server: 8000, phone: 8081, preview: 8082 };
const MANAGE = 'npm run --silent manage --';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(): Promise<void> {
  if (spawnSync('poetry', ['--version']).error) {
    exitWithMessage('Poetry 2 is missing: install it with `pipx install poetry`.');
  }
  if (!existsSync('server/.venv')) {
    exitWithMessage('The server’s packages are missing: run `poetry -C server install`.');
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) exitWithMessage(`Port ${port} (${name}) is already in use.`);
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync(`${MANAGE} prepare_database`, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

/** Runs the three processes until one exits, and then stops the others. */
async function runProcesses(): Promise<void> {
  const { commands, result } = concurrently(
    [
      { name: 'server', command: `${MANAGE} serve --host 0.0.0.0 --port ${ports.server} --reload` },
      { name: 'preview', command: `expo start --port ${ports.preview}`, cwd: 'dev/browser' },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
  );
  // Expo shows its QR code only when it is attached to the terminal.
  const phoneBundler = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--go', '--port', String(ports.phone)],
    { cwd: 'dev/phone', stdio: 'inherit' },
  );
  phoneBundler.once('exit', () => commands.forEach((command) => command.kill()));

  await result.catch(() => {
    process.exitCode = phoneBundler.exitCode ?? 1;
  });
  phoneBundler.kill();
}

async function main(): Promise<void> {
  await checkPrerequisites();
  process.env.PUBLIC_URL ??= `http://${(await lanNetwork({ noDhcp: true })).address}:${ports.server}`;
  // Expo then needs neither an account nor the internet.
  process.env.EXPO_OFFLINE ??= '1';
  prepareDatabase();

  console.log(`
  Browser preview  http://localhost:${ports.preview}
  Editor console   http://localhost:${ports.server}/admin/
  API              ${process.env.PUBLIC_URL}
  Sign in with any email. The code prints in this terminal.
`);
  await runProcesses();
}

void main();
