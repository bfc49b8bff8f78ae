/** Usage: ROOT_DIRECTORY BACKUP_PATH N. Imports, and sends itself SIGKILL after operation N of the import. */
import { stageImport } from '../../src/data/backup/importBackup';
import { openStore } from '../../src/data/store';
import { createNodeStorageServices } from '../services/nodeStorageServices';
import { interceptOperations } from './faultInjection';

async function runImport(rootDirectory: string, backupPath: string, killAfterCount: number): Promise<void> {
  let operationCount = -Infinity;
  const services = interceptOperations(createNodeStorageServices(rootDirectory), (moment) => {
    if (moment === 'after' && (operationCount += 1) === killAfterCount) process.kill(process.pid, 'SIGKILL');
  });
  const store = await openStore(services, 'USD');
  operationCount = 0;
  await (await stageImport(store, backupPath)).commit();
}

const [rootDirectory = '', backupPath = '', killAfterCount] = process.argv.slice(2);
void runImport(rootDirectory, backupPath, Number(killAfterCount));
