import { createLoopbackHost } from '../../../servers/github/client';
import type { GitHubServer } from '../../../servers/github/server';
import type { Override } from '../options';

/** With the option `github`, a loopback server's settings, the app uses the real client. */
const override: Override = (services, { github }) =>
  github
    ? { repoHost: createLoopbackHost(github as GitHubServer['settings'], services) }
    : undefined;

export default override;
