import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs a server's entry file as `npm run server` does, on a free loopback port unless told. */
export async function startServer(entry: string, variables: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', entry], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\n)/.exec(output);
      if (address) resolve(address[0]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(output.trim())), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
