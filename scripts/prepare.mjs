// npm runs this after every install here, and also when it installs this package from git, with no `prepack`.
// Only that case, started from another folder, needs the build.
import { execSync } from 'node:child_process';

if (!process.env.INIT_CWD?.startsWith(process.cwd())) execSync('npm run -s prepack', { stdio: 'inherit' });
