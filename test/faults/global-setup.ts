import { execFileSync } from 'node:child_process';

import { exitWithMessage } from '../../dev/exit-with-message';

const REQUIRED_SETTINGS = {
  FAULT_DATABASE_URL: 'the address of a disposable PostgreSQL server, as a role that can create databases',
  FAULT_DATABASE_RESTART_COMMAND: 'a shell command that crashes that server and starts it again',
};

export default function checkSettingsAndBuild() {
  const problems = Object.entries(REQUIRED_SETTINGS)
    .filter(([name]) => !process.env[name])
    .map(([name, description]) => `Set ${name} to ${description}.`);
  if (problems.length > 0) {
    exitWithMessage(new Error([...problems, 'See "Fault tests" in docs/deployment.md.'].join('\n')));
  }
  execFileSync('npm', ['run', 'build']);
}
