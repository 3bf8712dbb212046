const { execFileSync } = require('node:child_process');

/** `COILPAD_HOST` names the program under test, so that the same suites can run sanitized. */
module.exports = async () => {
  process.env.COILPAD_HOST ??= execFileSync(
    'npm',
    ['run', '-s', 'python:host', '--', '--print-path'],
    { encoding: 'utf8' },
  ).trim();
};
