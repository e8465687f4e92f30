#!/usr/bin/env node
const COMMANDS = {
  start: ['local.js'],
  standin: ['local.js', '--standin'],
  production: ['production.js'],
  curate: ['curate.js'],
};

const [name = 'start', ...rest] = process.argv.slice(2);
if (!Object.hasOwn(COMMANDS, name)) {
  console.error(`Usage: castle-visit-tracker [${Object.keys(COMMANDS).join(' | ')}]`);
  process.exit(name === '--help' ? 0 : 2);
}

const [bundle, ...flags] = COMMANDS[name];
process.argv.splice(2, Infinity, ...flags, ...rest);
await import(`../dist/server/${bundle}`);
