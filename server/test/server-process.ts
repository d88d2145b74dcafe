import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const PACKAGE_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

const { scripts } = createRequire(import.meta.url)("../package.json");

/** Runs the compiled CLI with only `environment`, and returns its standard output. */
export async function runCompiledAdmin(
  environment: NodeJS.ProcessEnv,
  ...commandArguments: string[]
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["dist/src/cli/main.js", ...commandArguments],
    {
      cwd: PACKAGE_DIRECTORY,
      env: environment,
    },
  );
  return stdout;
}

/** Runs the command of `npm start` on a free loopback port. `stop` resolves with the exit code. */
export async function startCompiledServer(environment: NodeJS.ProcessEnv) {
  const [, ...nodeArguments] = scripts.start.split(" ");
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PACKAGE_DIRECTORY,
    env: { ...environment, HOST: "127.0.0.1", PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "close");
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const record = JSON.parse(line);
      if (record.msg === "Listening") resolve(record.port);
    });
    child.once("close", (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  async function stop(): Promise<number | null> {
    child.kill("SIGTERM");
    return (await exit)[0];
  }
  return { port, processId: Number(child.pid), logLines, stop };
}
