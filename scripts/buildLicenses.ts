import path from 'node:path';
import { readNotices } from './licenses/notices';
import { findShippedPackages } from './licenses/shippedPackages';
import { writeFileAtomically } from './writeFileAtomically';

const rootDirectory = path.join(__dirname, '..');

async function buildLicenses(): Promise<void> {
  const notices = readNotices(rootDirectory, await findShippedPackages(rootDirectory));
  await writeFileAtomically(
    path.join(rootDirectory, 'generated/licenses.json'),
    JSON.stringify(notices),
  );
}

void buildLicenses();
