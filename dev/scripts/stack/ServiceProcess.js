const {spawn} = require('child_process');
const {once} = require('events');
const {setTimeout: delay} = require('timers/promises');
const {ROOT_DIRECTORY} = require('./settings');

const POLL_INTERVAL_MS = 200;

async function isResponding(url) {
  try {
    const response = await fetch(url);
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}

/** A long-running command in its own process group, so that stop() also reaches the processes that it spawns. */
class ServiceProcess {
  #child;
  #hasExited = false;

  /** @param {{name: string, command: string, args: string[], environment?: object, readyUrl: string, output?: 'inherit'|number}} options */
  constructor({name, command, args, environment, readyUrl, output = 'inherit'}) {
    this.name = name;
    this.readyUrl = readyUrl;
    this.#child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      stdio: ['ignore', output, output],
      detached: true,
    });
    /** Resolves when the command has exited. */
    this.exited = once(this.#child, 'exit').then(() => {
      this.#hasExited = true;
    });
    process.once('exit', () => this.#interrupt());
  }

  async waitUntilReady() {
    while (!(await isResponding(this.readyUrl))) {
      if (this.#hasExited) {
        throw new Error(`The ${this.name} exited before ${this.readyUrl} responded; see its output.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  async stop() {
    this.#interrupt();
    await this.exited;
  }

  #interrupt() {
    if (!this.#hasExited) {
      process.kill(-this.#child.pid, 'SIGINT');
    }
  }
}

module.exports = {ServiceProcess};
